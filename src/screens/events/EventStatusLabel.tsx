import type { EventStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Row } from '../../components/layout/Flex';
import type { Tone } from '../../constants/theme';

export const EVENT_STATUS_TONES: Record<EventStatus, Tone> = {
  upcoming: 'info',
  inProgress: 'success',
  ended: 'neutral',
  cancelled: 'danger',
};

export function EventStatusLabel({ status }: { status: EventStatus }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={{ marginVertical: 2 }}>
      <StatusLabel label={t(`events.statuses.${status}`)} tone={EVENT_STATUS_TONES[status]} />
    </Row>
  );
}
