import {
  formatSectionName,
  isAwaitingMarking,
  isInterviewUpcoming,
  summarizeMarkingSheet,
  type Assignment,
  type TeachingSchool,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Section } from '../../../components/layout/Section';
import { useLanguage } from '../../../hooks/useLanguage';
import { useNow, useToday } from '../../../hooks/useNow';
import { toAssignmentKey } from '../../../services/assignmentsApi';
import { useListCurrentAssignmentsQuery } from '../../../services/currentAssignmentsApi';
import { useGetTeacherAgendaQuery } from '../../../services/interviewsApi';
import { useListDelegationsQuery } from '../../../services/scheduleApi';
import { useInterviewFormatters } from '../interviews/useInterviewFormatters';
import { KIND_APPEARANCES } from '../lessons/assignmentAppearance';
import { formatAssignmentTitle } from '../lessons/assignmentTexts';
import { useStoredMarkingSheets } from '../lessons/useMarkingSheet';
import { useDateRangeFormatter } from '../shared/useDateRangeFormatter';

const MAX_ASSIGNMENT_COUNT = 3;

/** A Quran passage has no subject, so it concerns every teacher of its section. */
function isOwnAssignment(
  { sections, userId }: TeachingSchool,
  { sectionId, subjectId }: Assignment,
): boolean {
  const section = sections.find(({ id }) => id === sectionId);
  const subject = section?.subjects.find(({ id }) => id === subjectId);
  return !subject || subject.teacherId === userId || section?.classTeacherId === userId;
}

function useMarkingRows(school: TeachingSchool): ReactNode[] {
  const { organizationId, timeZone } = school;
  const { t } = useTranslation();
  const language = useLanguage();
  const today = useToday(timeZone);
  return useStoredMarkingSheets(organizationId)
    .map(summarizeMarkingSheet)
    .filter(
      assignment => isOwnAssignment(school, assignment) && isAwaitingMarking(assignment, today),
    )
    .slice(0, MAX_ASSIGNMENT_COUNT)
    .map(assignment => (
      <ListRow
        key={assignment.id}
        {...KIND_APPEARANCES[assignment.kind]}
        title={formatAssignmentTitle(assignment, language)}
        subtitle={formatSectionName(assignment)}
        trailing={
          <StatusLabel
            tone="warning"
            label={t('lessons.unmarkedCount', {
              total: assignment.studentCount - assignment.markedCount,
            })}
          />
        }
        to={{ screen: 'Marking', params: toAssignmentKey(assignment) }}
      />
    ));
}

function useNextInterviewsRow({ organizationId, userId }: TeachingSchool): ReactNode {
  const { t } = useTranslation();
  const { formatStart } = useInterviewFormatters(organizationId);
  const now = useNow();
  const agenda = useGetTeacherAgendaQuery({ organizationId, teacherId: userId }).currentData;
  const interviews =
    agenda?.interviews.filter(interview => isInterviewUpcoming(interview, now)) ?? [];
  const [nextInterview] = interviews;
  const count = interviews.filter(({ date }) => date === nextInterview?.date).length;
  return (
    nextInterview && (
      <ListRow
        icon="account-voice"
        tone="info"
        title={t('interviews.interviewCount', { count })}
        subtitle={formatStart(nextInterview)}
        to={{ screen: 'Interviews', params: { organizationId } }}
      />
    )
  );
}

function useDelegationRows({ organizationId, timeZone, userId }: TeachingSchool): ReactNode[] {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const today = useToday(timeZone);
  const { currentData: delegations = [] } = useListDelegationsQuery(organizationId);
  return delegations
    .filter(({ substituteId, endDate }) => substituteId === userId && endDate >= today)
    .reverse()
    .map(delegation => (
      <ListRow
        key={delegation.id}
        icon="account-switch-outline"
        tone="warning"
        title={t('schedule.coveringFor', { name: delegation.absentTeacherName })}
        subtitle={formatDateRange(delegation)}
        to={{ screen: 'Delegations', params: { organizationId } }}
      >
        {delegation.note !== '' && (
          <AppText variant="caption" numberOfLines={2}>
            {delegation.note}
          </AppText>
        )}
      </ListRow>
    ));
}

/** A teacher's work other than registers. */
export function TeacherTasksSection({ school }: { school: TeachingSchool }): ReactNode {
  const { t } = useTranslation();
  const hasLoadedAssignments = useListCurrentAssignmentsQuery().currentData !== undefined;
  const markingRows = useMarkingRows(school);
  const interviewsRow = useNextInterviewsRow(school);
  const delegationRows = useDelegationRows(school);
  return (
    <Section title={t('dashboard.attention.title')}>
      <RowGroup>
        {markingRows}
        {markingRows.length === 0 && (
          <ListRow
            {...KIND_APPEARANCES.quran}
            title={t('lessons.title')}
            subtitle={hasLoadedAssignments ? t('lessons.nothingToMark') : undefined}
            to={{ screen: 'Assignments', params: { organizationId: school.organizationId } }}
          />
        )}
        {interviewsRow}
        {delegationRows}
      </RowGroup>
    </Section>
  );
}
