import {
  isInterviewUpcoming,
  type Interview,
  type InterviewAgenda,
  type InterviewSlot,
  type StudentSummary,
  type Teacher,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { EmptyState } from '../../../components/states/EmptyState';
import { useNow } from '../../../hooks/useNow';
import { BookingSheet } from './BookingSheet';
import { FamilyInterviewCard } from './FamilyInterviewCard';
import { PastInterviewRow } from './PastInterviewRow';
import { TeacherSlotsCard } from './TeacherSlotsCard';

interface FamilyAgendaProps {
  organizationId: string;
  student: StudentSummary;
  agenda: InterviewAgenda;
}

function listAvailableTeachers(slots: InterviewSlot[]): Teacher[] {
  const namesById = new Map(
    slots.filter(slot => slot.isFree).map(slot => [slot.teacherId, slot.teacherName]),
  );
  return [...namesById].map(([id, name]) => ({ id, name }));
}

export function FamilyAgenda({
  organizationId,
  student,
  agenda: { interviews, slots },
}: FamilyAgendaProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const [selectedSlot, setSelectedSlot] = useState<InterviewSlot | null>(null);
  const upcomingInterviews = interviews.filter(interview => isInterviewUpcoming(interview, now));
  const pastInterviews = interviews
    .filter(interview => !isInterviewUpcoming(interview, now))
    .reverse();
  const teachers = listAvailableTeachers(slots);
  const emptyReason = student.status === 'active' ? 'empty' : 'notEnrolled';
  const findUpcomingInterview = (teacherId: string): Interview | undefined =>
    upcomingInterviews.find(interview => interview.teacherId === teacherId);

  return (
    <>
      {upcomingInterviews.length > 0 && (
        <Section title={t('interviews.family.upcoming')}>
          <Grid wideColumnCount={2}>
            {upcomingInterviews.map(interview => (
              <FamilyInterviewCard key={interview.id} interview={interview} student={student} />
            ))}
          </Grid>
        </Section>
      )}
      {teachers.length > 0 ? (
        <Section title={t('interviews.family.chooseTime')}>
          <Grid wideColumnCount={2}>
            {teachers.map(teacher => (
              <TeacherSlotsCard
                key={teacher.id}
                organizationId={organizationId}
                student={student}
                teacher={teacher}
                slots={slots.filter(slot => slot.teacherId === teacher.id)}
                hasInterview={findUpcomingInterview(teacher.id) !== undefined}
                onSelect={setSelectedSlot}
              />
            ))}
          </Grid>
        </Section>
      ) : (
        <EmptyState
          isCompact={interviews.length > 0}
          icon="account-voice"
          title={t(`interviews.family.${emptyReason}Title`)}
          message={t(`interviews.family.${emptyReason}Message`)}
        />
      )}
      {pastInterviews.length > 0 && (
        <Section title={t('interviews.history.title')}>
          <RowGroup>
            {pastInterviews.map(interview => (
              <PastInterviewRow
                key={interview.id}
                interview={interview}
                title={interview.teacherName ?? t('interviews.formerTeacher')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {selectedSlot && (
        <BookingSheet
          organizationId={organizationId}
          student={student}
          slot={selectedSlot}
          movedInterview={findUpcomingInterview(selectedSlot.teacherId)}
          onClose={() => setSelectedSlot(null)}
        />
      )}
    </>
  );
}
