import { countEnrolledStudents, STUDENT_STATUSES } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { SearchField } from '../../../../components/common/SearchField';
import { Grid } from '../../../../components/layout/Grid';
import { HorizontalScroll } from '../../../../components/layout/HorizontalScroll';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../../components/states/EmptyState';
import { NoMatchesState } from '../../../../components/states/NoMatchesState';
import { useHasRole } from '../../../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { toSectionOptions } from '../../shared/schoolOptions';
import { InviteGuardiansNotice } from './InviteGuardiansNotice';
import { StudentSheet } from './StudentSheet';
import { StudentTable } from './StudentTable';

export function StudentsScreen({ route }: RouteScreenProps<'Students'>): ReactNode {
  const { t } = useTranslation();
  const { setParams } = useAppNavigation();
  const { organizationId, sectionId } = route.params;
  const status = STUDENT_STATUSES.find(value => value === route.params.status) ?? 'active';
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const filter = { status, sectionId, query: useDebouncedValue(searchText) };
  const { currentData: school } = useGetSchoolQuery(organizationId);
  const sections = school?.sections.filter(section => section.rights.canReadRoster) ?? [];

  const params = { organizationId };
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('students.add'),
    onPress: () => setIsAdding(true),
  };
  const importAction: HeaderAction = {
    icon: 'file-upload-outline',
    label: t('students.import.title'),
    to: { screen: 'RosterImport', params },
  };
  const moveAction: HeaderAction = {
    icon: 'swap-horizontal',
    label: t('students.move.title'),
    to: { screen: 'MoveStudents', params: { organizationId, sectionId } },
  };

  function renderEmptyState(): ReactNode {
    if (filter.query) {
      return <NoMatchesState />;
    }
    const canAdd = isAdmin && status === 'active';
    return (
      <EmptyState
        icon="account-group-outline"
        title={t(`students.empty.${status}.title`)}
        message={canAdd ? t('students.empty.adminMessage') : t(`students.empty.${status}.message`)}
        action={canAdd ? importAction : undefined}
        secondaryAction={
          canAdd ? { label: addAction.label, onPress: addAction.onPress } : undefined
        }
      />
    );
  }

  return (
    <Screen
      title={t('students.title')}
      subtitle={school && t('students.enrolledCount', { total: countEnrolledStudents(sections) })}
      actions={isAdmin ? [importAction, moveAction, { ...addAction, isPrimary: true }] : []}
      isScrollable={false}
      toolbar={
        <Grid wideColumnCount={2} gap={8}>
          <SearchField
            value={searchText}
            onChange={setSearchText}
            placeholder={t('students.search')}
          />
          <HorizontalScroll>
            <FilterChip
              label={t('students.allSections')}
              options={[
                { value: null, label: t('students.allSections') },
                ...toSectionOptions(sections),
              ]}
              value={sectionId ?? null}
              onChange={value => setParams({ sectionId: value ?? undefined })}
            />
            <FilterChip
              label={t('students.status')}
              options={STUDENT_STATUSES.map(value => ({
                value,
                label: t(`students.statuses.${value}`),
              }))}
              value={status}
              onChange={value => setParams({ status: value })}
            />
          </HorizontalScroll>
        </Grid>
      }
    >
      <StudentTable
        organizationId={organizationId}
        filter={filter}
        header={isAdmin && !filter.query ? <InviteGuardiansNotice {...params} /> : undefined}
        emptyState={renderEmptyState()}
      />
      {isAdding && (
        <StudentSheet
          organizationId={organizationId}
          defaultSectionId={sectionId}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
