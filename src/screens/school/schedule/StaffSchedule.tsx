import {
  EMPTY_SCHEDULE,
  findHoliday,
  getLaterDate,
  getWeekday,
  getWeekRange,
  listDates,
  type CalendarDate,
  type ScheduleSlotInput,
  type Term,
  type TermSchedule,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/layout/Flex';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useHasRole, useMembership } from '../../../hooks/useCurrentUser';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { useGetTermScheduleQuery } from '../../../services/scheduleApi';
import { useSchoolToday } from '../shared/useSchoolToday';
import type { SlotActions } from './DayColumn';
import { getScheduleDay, getShownDate, type ScheduleOwnerProps } from './scheduleDays';
import { ScheduleToolbar } from './ScheduleToolbar';
import { createSlotDraft, type SlotDraft } from './slotDraft';
import { SlotSheet } from './SlotSheet';
import { SubjectsSection } from './SubjectsSection';
import { TermButton } from './TermButton';
import { useCopyScheduleAction } from './useCopyScheduleAction';
import { SCHEDULE_PLACEHOLDER, WeekSchedule } from './WeekSchedule';

interface StaffScheduleProps extends OrganizationParams, ScheduleOwnerProps {
  term: Term;
}

export function StaffSchedule({
  organizationId,
  school,
  term,
  owner,
}: StaffScheduleProps): ReactNode {
  const { t } = useTranslation();
  const { organizationName } = useMembership(organizationId);
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const today = useSchoolToday(organizationId);
  const query = useGetTermScheduleQuery({ organizationId, termId: term.id });
  const [draft, setDraft] = useState<SlotDraft>();
  const [chosenDate, setChosenDate] = useState<CalendarDate>();
  const ownerSchedule = { school, term, owner, schedule: query.currentData ?? EMPTY_SCHEDULE };
  const date = getShownDate(ownerSchedule, chosenDate, today);

  const slotActions: SlotActions = {
    addSlot: day =>
      setDraft(createSlotDraft(term.id, owner, getWeekday(day.date), day.slots.at(-1))),
    editSlot: setDraft,
  };
  const copyAction = useCopyScheduleAction(organizationId, school.terms, term);
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('schedule.slot.add'),
    isPrimary: true,
    onPress: () => slotActions.addSlot(getScheduleDay(ownerSchedule, date)),
  };
  const headerActions = isAdmin
    ? [copyAction, addAction].filter(action => action !== undefined)
    : [];

  /** Moves to the slot's first lesson from the start of the week that is shown. */
  function showSavedSlot({ weekday }: ScheduleSlotInput): void {
    const startDate = getLaterDate(getWeekRange(date).startDate, term.startDate);
    setChosenDate(
      listDates({ startDate, endDate: term.endDate }).find(
        candidate => getWeekday(candidate) === weekday && !findHoliday(school.holidays, candidate),
      ),
    );
  }

  function renderSchedule({ slots }: TermSchedule): ReactNode {
    if (slots.length > 0) {
      return (
        <WeekSchedule
          {...ownerSchedule}
          date={date}
          today={today}
          subjects={school.subjects}
          actions={isAdmin ? slotActions : undefined}
          onDateChange={setChosenDate}
        />
      );
    }
    return (
      <>
        <Row>
          <TermButton terms={school.terms} term={term} />
        </Row>
        <EmptyState
          icon="calendar-clock-outline"
          title={t('schedule.empty.title')}
          message={t(isAdmin ? 'schedule.empty.adminMessage' : 'schedule.empty.message')}
          action={headerActions[0]}
          secondaryAction={headerActions[1]}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={organizationName}
      actions={headerActions}
      toolbar={<ScheduleToolbar school={school} owner={owner} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={SCHEDULE_PLACEHOLDER}>
        {renderSchedule}
      </QueryView>
      <SubjectsSection school={school} owner={owner} />
      {draft && (
        <SlotSheet
          organizationId={organizationId}
          school={school}
          draft={draft}
          onSaved={showSavedSlot}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}
