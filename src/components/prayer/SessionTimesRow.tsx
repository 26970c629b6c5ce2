import type { WallClockTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { StatusLabel } from '../common/StatusLabel';
import { Row } from '../layout/Flex';

interface SessionTimesRowProps {
  name: string;
  detail?: string;
  times: WallClockTime[];
}

/** A divider and a row, for the end of a Card of prayer times. */
export function SessionTimesRow({ name, detail, times }: SessionTimesRowProps): ReactNode {
  const { formatTime } = useFormatters();
  return (
    <>
      <Divider />
      <Row justify="space-between" isWrapping>
        <Row align="baseline" style={{ flexShrink: 1 }}>
          <AppText weight="bold" style={{ flexShrink: 1 }}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary">
            {detail}
          </AppText>
        </Row>
        <Row gap={4}>
          {times.map(time => (
            <StatusLabel key={time} tone="primary" label={formatTime(time)} />
          ))}
        </Row>
      </Row>
    </>
  );
}
