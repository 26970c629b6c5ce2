import {
  formatSectionName,
  type Assignment,
  type AssignmentSummary,
  type CalendarDate,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../../../components/common/FilterChip';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Row } from '../../../../components/layout/Flex';
import { Screen } from '../../../../components/layout/Screen';
import type { HeaderAction } from '../../../../components/layout/ScreenHeader';
import { Section } from '../../../../components/layout/Section';
import { SplitView } from '../../../../components/layout/SplitView';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { QueryView } from '../../../../components/states/QueryView';
import { SplitViewPlaceholder } from '../../../../components/states/SplitViewPlaceholder';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsWide } from '../../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { toAssignmentKey } from '../../../../services/assignmentsApi';
import { groupByDate, type DateGroup } from '../../shared/groupByDate';
import { NoSectionsState } from '../../shared/NoSectionsState';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AssignmentSheet } from '../editor/AssignmentSheet';
import { useTaughtSections } from '../useTaughtSections';
import { AssignmentDetail } from './AssignmentDetail';
import { AssignmentRow } from './AssignmentRow';
import { useAssignmentList } from './useAssignmentList';

/** Today, then later dates from the nearest, then earlier ones. `assignments` is latest first. */
function groupByDueDate(
  assignments: readonly AssignmentSummary[],
  today: CalendarDate,
): DateGroup<AssignmentSummary>[] {
  const days = groupByDate(assignments, assignment => assignment.dueDate);
  return [
    ...days.filter(day => day.date === today),
    ...days.filter(day => day.date > today).reverse(),
    ...days.filter(day => day.date < today),
  ];
}

export function AssignmentsScreen({ route }: RouteScreenProps<'Assignments'>): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const { setParams } = useAppNavigation();
  const { organizationId, sectionId } = route.params;
  const isWide = useIsWide();
  const today = useSchoolToday(organizationId);
  const sections = useTaughtSections(organizationId);
  const query = useAssignmentList(organizationId, sectionId);
  const [isAdding, setIsAdding] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();

  const { items: assignments, ...pagingProps } = usePagingProps(query);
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
  const emptyState = canAdd ? (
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
  );

  function renderDay({ date, items }: DateGroup<AssignmentSummary>): ReactNode {
    return (
      <Section title={formatRelativeDate(date, today, 'weekdayDayMonth')}>
        <RowGroup>
          {items.map(assignment => (
            <AssignmentRow
              key={assignment.id}
              assignment={assignment}
              today={today}
              isHighlighted={isWide && assignment.id === selected?.id}
              onPress={() => selectAssignment(assignment)}
              to={
                isWide ? undefined : { screen: 'Assignment', params: toAssignmentKey(assignment) }
              }
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  const list = (
    <QueryView query={query} placeholder={<SplitViewPlaceholder listShape="rows" />}>
      {() => (
        <VirtualList
          {...pagingProps}
          appearance="cards"
          items={groupByDueDate(assignments, today)}
          getKey={day => day.date}
          renderItem={renderDay}
          emptyState={emptyState}
        />
      )}
    </QueryView>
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
