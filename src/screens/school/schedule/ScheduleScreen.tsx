import { skipToken } from '@reduxjs/toolkit/query';
import type { SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryView } from '../../../components/states/QueryView';
import { useCurrentUser, useHasRole } from '../../../hooks/useCurrentUser';
import type { ScheduleRouteParams } from '../../../navigation/routes/scheduleRoutes';
import type { OrganizationParams, RouteScreenProps } from '../../../navigation/routeTypes';
import { useGetTermScheduleQuery } from '../../../services/scheduleApi';
import { selectIsOffline } from '../../../store/connectionSlice';
import { useAppSelector } from '../../../store/storeHooks';
import { useSchoolToday } from '../shared/useSchoolToday';
import { useTeachingSchool } from '../shared/useTeachingSchool';
import type { ScheduleOwner } from './scheduleDays';
import { StaffSchedule } from './StaffSchedule';
import { listTaughtTerms, StoredSchedule } from './StoredSchedule';
import { findScheduleTerm, useScheduleTerm } from './useScheduleTerm';
import { SCHEDULE_PLACEHOLDER } from './WeekSchedule';

type ScheduleParams = ScheduleRouteParams['Schedule'];

/** A teacher starts on their own timetable, and anyone else on the first section's. */
function findScheduleOwner(
  { sections, teachers }: SchoolStructure,
  params: ScheduleParams,
  userId: string | undefined,
): ScheduleOwner | undefined {
  const ownTeacher = teachers.find(({ id }) => id === userId);
  const teacher = teachers.find(({ id }) => id === params.teacherId) ?? ownTeacher ?? teachers[0];
  const section =
    sections.find(({ id }) => id === params.sectionId) ??
    sections.find(({ classTeacherId }) => classTeacherId === userId) ??
    sections[0];
  const view = params.view ?? (ownTeacher ? 'teacher' : 'section');

  if (!section) {
    return undefined;
  }
  return view === 'teacher' && teacher
    ? { kind: 'teacher', id: teacher.id }
    : { kind: 'section', id: section.id };
}

function IncompleteSetupState({
  organizationId,
  school,
}: OrganizationParams & { school: SchoolStructure }): ReactNode {
  const { t } = useTranslation();
  const isAdmin = useHasRole(organizationId, ['school_admin']);
  const screen = school.terms.length === 0 ? 'SchoolSetup' : 'Classes';
  return (
    <EmptyState
      icon="calendar-clock-outline"
      title={t('schedule.empty.title')}
      message={t(isAdmin ? 'schedule.empty.setupMessage' : 'schedule.empty.message')}
      action={
        isAdmin
          ? { label: t('schedule.empty.setupAction'), to: { screen, params: { organizationId } } }
          : undefined
      }
    />
  );
}

export function ScheduleScreen({ route: { params } }: RouteScreenProps<'Schedule'>): ReactNode {
  const { organizationId } = params;
  const { t } = useTranslation();
  const userId = useCurrentUser()?.id;
  const { query, term } = useScheduleTerm(organizationId, params.termId);
  const school = query.currentData;
  const owner = school && findScheduleOwner(school, params, userId);

  const isOffline = useAppSelector(selectIsOffline);
  const scheduleQuery = useGetTermScheduleQuery(
    term ? { organizationId, termId: term.id } : skipToken,
  );
  const storedSchool = useTeachingSchool(organizationId).currentData;
  const storedTerms = storedSchool ? listTaughtTerms(storedSchool) : [];
  const storedTerm = findScheduleTerm(storedTerms, params.termId, useSchoolToday(organizationId));

  if (isOffline && !scheduleQuery.currentData && storedSchool && storedTerm) {
    return <StoredSchedule school={{ ...storedSchool, terms: storedTerms }} term={storedTerm} />;
  }
  if (school && term && owner) {
    return (
      <StaffSchedule organizationId={organizationId} school={school} term={term} owner={owner} />
    );
  }
  return (
    <Screen title={t('schedule.title')}>
      <QueryView query={query} placeholder={SCHEDULE_PLACEHOLDER}>
        {loadedSchool => (
          <IncompleteSetupState organizationId={organizationId} school={loadedSchool} />
        )}
      </QueryView>
    </Screen>
  );
}
