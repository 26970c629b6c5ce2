import type { Interview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import {
  useListInterviewHistoryInfiniteQuery,
  type AgendaKey,
} from '../../../services/interviewsApi';
import { PastInterviewRow } from './PastInterviewRow';

interface InterviewHistoryProps {
  agendaKey: AgendaKey;
  onSelect: (interview: Interview) => void;
}

export function InterviewHistory({ agendaKey, onSelect }: InterviewHistoryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <PagedList
      query={useListInterviewHistoryInfiniteQuery(agendaKey)}
      getKey={interview => interview.id}
      renderItem={interview => (
        <PastInterviewRow
          interview={interview}
          title={interview.studentName}
          onPress={() => onSelect(interview)}
        />
      )}
      emptyState={
        <EmptyState
          icon="history"
          title={t('interviews.history.emptyTitle')}
          message={t('interviews.history.emptyMessage')}
        />
      }
    />
  );
}
