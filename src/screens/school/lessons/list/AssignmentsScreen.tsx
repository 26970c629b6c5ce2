import { formatSectionName, type Assignment } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { Row } from '../../../../components/layout/Flex';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { SplitView } from '../../../../components/layout/SplitView';
import { PagedList } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useIsWide } from '../../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { toAssignmentKey } from '../../../../services/assignmentsApi';
import { NoSectionsState } from '../../shared/NoSectionsState';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AssignmentSheet } from '../editor/AssignmentSheet';
import { useTaughtSections } from '../useTaughtSections';
import { AssignmentCard } from './AssignmentCard';
import { AssignmentDetail } from './AssignmentDetail';
import { useAssignmentList } from './useAssignmentList';

export function AssignmentsScreen({ route }: RouteScreenProps<'Assignments'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { organizationId, sectionId } = route.params;
  const isWide = useIsWide();
  const today = useSchoolToday(organizationId);
  const sections = useTaughtSections(organizationId);
  const query = useAssignmentList(organizationId, sectionId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();

  const assignments = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const selected =
    assignments.find(({ id }) => id === selectedId) ??
    assignments.find(({ dueDate }) => dueDate <= today) ??
    assignments[0];
  const selectAssignment = ({ id }: Assignment): void => setSelectedId(id);
  const canAdd = sections.length > 0;
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('lessons.add'),
    onPress: () => setIsAdding(true),
  };

  const sectionFilter = (
    <Row>
      <FilterChip
        label={t('students.allSections')}
        options={[
          { value: null, label: t('students.allSections') },
          ...sections.map(section => ({ value: section.id, label: formatSectionName(section) })),
        ]}
        value={sectionId ?? null}
        onChange={value => setParams({ sectionId: value ?? undefined })}
      />
    </Row>
  );
  const list = (
    <PagedList
      query={query}
      appearance="cards"
      getKey={assignment => assignment.id}
      emptyState={
        canAdd ? (
          <EmptyState
            icon="book-open-page-variant-outline"
            title={t('lessons.empty.title')}
            message={t('lessons.empty.message')}
            action={addAction}
          />
        ) : (
          <NoSectionsState
            organizationId={organizationId}
            teacherMessage={t('lessons.empty.noSections')}
          />
        )
      }
      renderItem={(assignment, index) => (
        <AssignmentCard
          assignment={assignment}
          today={today}
          hasDateHeading={assignment.dueDate !== assignments[index - 1]?.dueDate}
          isHighlighted={isWide && assignment.id === selected?.id}
          onPress={() => selectAssignment(assignment)}
          to={isWide ? undefined : { screen: 'Assignment', params: toAssignmentKey(assignment) }}
        />
      )}
    />
  );

  return (
    <Screen
      title={t('lessons.title')}
      actions={canAdd ? [{ ...addAction, isPrimary: true }] : []}
      toolbar={sections.length > 1 && sectionFilter}
      isScrollable={false}
    >
      {selected ? (
        <SplitView
          list={list}
          detail={
            <AssignmentDetail
              key={selected.id}
              assignmentKey={toAssignmentKey(selected)}
              onNextSaved={selectAssignment}
              onRemoved={() => setSelectedId(undefined)}
            />
          }
        />
      ) : (
        list
      )}
      {isAdding && (
        <AssignmentSheet
          organizationId={organizationId}
          title={t('lessons.add')}
          initialValues={{
            sectionId: sections.length === 1 ? sections[0]?.id : sectionId,
            dueDate: today,
          }}
          onSaved={selectAssignment}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
