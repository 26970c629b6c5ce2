import type { Interview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { InterviewStatusLabel } from './InterviewStatusLabel';
import { useInterviewFormatters } from './useInterviewFormatters';

interface PastInterviewRowProps {
  interview: Interview;
  title: string;
  onPress?: () => void;
}

export function PastInterviewRow({ interview, title, onPress }: PastInterviewRowProps): ReactNode {
  const { formatTimeRange } = useInterviewFormatters(interview.organizationId);
  return (
    <ListRow
      title={title}
      subtitle={formatTimeRange(interview)}
      leading={<DateTile date={interview.date} tone="neutral" />}
      trailing={<InterviewStatusLabel interview={interview} />}
      onPress={onPress}
    />
  );
}
