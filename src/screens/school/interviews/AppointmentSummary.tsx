import type { Interview, InterviewSlot } from '@riwaq/core';
import type { ReactNode } from 'react';
import { AppText } from '../../../components/common/AppText';
import { DateTile } from '../../../components/common/DateTile';
import { Column, Row } from '../../../components/layout/Flex';
import { joinDetails } from '../../../utils/joinDetails';
import { InterviewStatusLabel } from './InterviewStatusLabel';
import { useInterviewFormatters } from './useInterviewFormatters';

interface AppointmentSummaryProps {
  organizationId: string;
  appointment: Interview | InterviewSlot;
}

/** When and where, with the status if `appointment` is an interview. */
export function AppointmentSummary({
  organizationId,
  appointment,
}: AppointmentSummaryProps): ReactNode {
  const { formatTimeRange, formatDay } = useInterviewFormatters(organizationId);
  return (
    <Row gap={12}>
      <DateTile date={appointment.date} />
      <Column isExpanded gap={0}>
        <Row isWrapping gap={4} justify="space-between">
          <AppText variant="heading">{formatTimeRange(appointment)}</AppText>
          {'status' in appointment && <InterviewStatusLabel interview={appointment} />}
        </Row>
        <AppText variant="caption" color="secondary">
          {joinDetails(formatDay(appointment.date), appointment.location)}
        </AppText>
      </Column>
    </Row>
  );
}
