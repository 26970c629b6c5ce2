import { getWeekday, type SchoolStructure, type Term } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useHasRole, useMembership } from '../../../hooks/useCurrentUser';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { useGetTermScheduleQuery } from '../../../services/scheduleApi';
import type { SlotActions } from './DayColumn';
import type { ScheduleOwner } from './scheduleDays';
import { ScheduleToolbar } from './ScheduleToolbar';
import { createSlotDraft, type SlotDraft } from './slotDraft';
import { SlotSheet } from './SlotSheet';
import { useCopyScheduleAction } from './useCopyScheduleAction';
import { WeekSchedule } from './WeekSchedule';

interface StaffScheduleProps extends OrganizationParams {
  school: SchoolStructure;
  term: Term;
  owner: ScheduleOwner;
}

export function StaffSchedule(props: StaffScheduleProps): ReactNode {
  const { organizationId, school, term, owner } = props;
  const { t } = useTranslation();
  const { organizationName } = useMembership(organizationId);
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const query = useGetTermScheduleQuery({ organizationId, termId: term.id });
  const [draft, setDraft] = useState<SlotDraft>();

  const copyAction = useCopyScheduleAction(organizationId, school.terms, term);
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('schedule.slot.add'),
    isPrimary: true,
    onPress: () => setDraft(createSlotDraft(term.id, owner, school.teachingWeekdays[0] ?? 1)),
  };
  const headerActions = isAdmin
    ? [copyAction, addAction].filter(action => action !== undefined)
    : [];
  const slotActions: SlotActions = {
    addSlot: ({ date, slots }) =>
      setDraft(createSlotDraft(term.id, owner, getWeekday(date), slots.at(-1))),
    editSlot: setDraft,
  };

  return (
    <Screen
      title={t('schedule.title')}
      subtitle={organizationName}
      actions={headerActions}
      toolbar={<ScheduleToolbar school={school} term={term} owner={owner} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" />}>
        {schedule =>
          schedule.slots.length > 0 ? (
            <WeekSchedule
              key={term.id}
              {...props}
              schedule={schedule}
              actions={isAdmin ? slotActions : undefined}
            />
          ) : (
            <EmptyState
              icon="calendar-clock-outline"
              title={t('schedule.empty.title')}
              message={t(isAdmin ? 'schedule.empty.adminMessage' : 'schedule.empty.message')}
              action={headerActions[0]}
              secondaryAction={headerActions[1]}
            />
          )
        }
      </QueryView>
      {draft && (
        <SlotSheet
          organizationId={organizationId}
          school={school}
          draft={draft}
          onClose={() => setDraft(undefined)}
        />
      )}
    </Screen>
  );
}
