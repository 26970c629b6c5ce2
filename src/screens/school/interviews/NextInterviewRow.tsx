import { isInterviewUpcoming } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import { useGetStudentAgendaQuery } from '../../../services/interviewsApi';
import { InterviewStatusLabel } from './InterviewStatusLabel';
import { useInterviewFormatters } from './useInterviewFormatters';

interface NextInterviewRowProps {
  organizationId: string;
  studentId: string;
}

/** For a parent's home: the child's next interview, or else the earliest date with free slots. */
export function NextInterviewRow({ organizationId, studentId }: NextInterviewRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatStart } = useInterviewFormatters(organizationId);
  const now = useNow();
  const { currentData: agenda } = useGetStudentAgendaQuery({ organizationId, studentId });
  const nextInterview = agenda?.interviews.find(interview => isInterviewUpcoming(interview, now));
  const freeSlots = agenda?.slots.filter(slot => slot.isFree) ?? [];
  const firstDate = freeSlots[0]?.date;
  const rowProps = {
    icon: 'account-voice',
    tone: 'info',
    title: t('interviews.row.title'),
    to: { screen: 'FamilyInterviews', params: { organizationId } },
  } as const;

  if (nextInterview) {
    return (
      <ListRow
        {...rowProps}
        subtitle={formatStart(nextInterview)}
        trailing={<InterviewStatusLabel interview={nextInterview} />}
      />
    );
  }
  if (firstDate) {
    const count = freeSlots.filter(slot => slot.date === firstDate).length;
    return (
      <ListRow
        {...rowProps}
        subtitle={t('interviews.row.freeOnDate', {
          freeSlots: t('interviews.freeSlots', { count }),
          date: formatDate(firstDate),
        })}
        trailing={
          <AppText variant="caption" weight="bold" color="primary">
            {t('interviews.row.book')}
          </AppText>
        }
      />
    );
  }
  return <ListRow {...rowProps} subtitle={agenda && t('interviews.family.emptyTitle')} />;
}
