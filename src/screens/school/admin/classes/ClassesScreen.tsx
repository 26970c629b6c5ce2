import { countEnrolledStudents, type SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { QueryView } from '../../../../components/states/QueryView';
import { SplitViewPlaceholder } from '../../../../components/states/SplitViewPlaceholder';
import { useMembership } from '../../../../hooks/useCurrentUser';
import { useIsWide } from '../../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { ClassCard } from './ClassCard';
import { ClassSheet } from './ClassSheet';
import { ClassSplitView } from './ClassSplitView';

export function ClassesScreen({ route }: RouteScreenProps<'Classes'>): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { organizationId, classId } = route.params;
  const params = { organizationId };
  const query = useGetSchoolQuery(organizationId);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('school.records.class.add'), onPress: () => setIsAdding(true) };
  const moveAction: HeaderAction = {
    icon: 'swap-horizontal',
    label: t('students.move.title'),
    to: { screen: 'MoveStudents', params },
  };
  const hasStudents = countEnrolledStudents(query.currentData?.sections ?? []) > 0;

  function renderClasses(school: SchoolStructure): ReactNode {
    const selectedClass = school.classes.find(({ id }) => id === classId) ?? school.classes[0];
    if (isWide && selectedClass) {
      return <ClassSplitView {...params} school={school} schoolClass={selectedClass} />;
    }
    return (
      <VirtualList
        appearance="cards"
        items={school.classes}
        getKey={schoolClass => schoolClass.id}
        renderItem={schoolClass => (
          <ClassCard {...params} school={school} schoolClass={schoolClass} />
        )}
        emptyState={
          <EmptyState
            icon="google-classroom"
            title={t('school.classes.empty.title')}
            message={t('school.classes.empty.message')}
            action={addAction}
            secondaryAction={{
              label: t('students.import.title'),
              to: { screen: 'RosterImport', params },
            }}
          />
        }
        onRefresh={query.refetch}
      />
    );
  }

  return (
    <Screen
      title={t('school.classes.title')}
      subtitle={useMembership(organizationId).organizationName}
      actions={[
        ...(hasStudents ? [moveAction] : []),
        { ...addAction, icon: 'plus', isPrimary: true },
      ]}
      isScrollable={false}
    >
      <QueryView
        query={query}
        placeholder={<SplitViewPlaceholder listShape={isWide ? 'rows' : 'cards'} />}
      >
        {renderClasses}
      </QueryView>
      {isAdding && (
        <ClassSheet
          {...params}
          programs={query.currentData?.programs ?? []}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
