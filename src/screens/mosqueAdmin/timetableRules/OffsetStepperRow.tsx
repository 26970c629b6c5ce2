import { MAX_CALCULATION_OFFSET_MINUTES, type DailyTime, type WallClockTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/layout/Flex';
import { TimeText } from '../../../components/prayer/TimeText';

interface OffsetStepperRowProps {
  name: DailyTime;
  /** Today's time with the offset applied. */
  time: WallClockTime | undefined;
  offsetMinutes: number;
  onChange: (offsetMinutes: number) => void;
}

export function OffsetStepperRow({
  name,
  time,
  offsetMinutes,
  onChange,
}: OffsetStepperRowProps): ReactNode {
  const { t } = useTranslation();
  const prayer = t(`prayer.names.${name}`);
  return (
    <Row gap={4} style={{ paddingStart: 14, paddingEnd: 6, paddingVertical: 4 }}>
      <Row isExpanded isWrapping>
        <AppText weight="bold" style={{ minWidth: 64 }}>
          {prayer}
        </AppText>
        <TimeText color="secondary" time={time} />
      </Row>
      <IconButton
        variant="tinted"
        icon="minus"
        label={t('timetable.calculation.earlier', { prayer })}
        isDisabled={offsetMinutes <= -MAX_CALCULATION_OFFSET_MINUTES}
        onPress={() => onChange(offsetMinutes - 1)}
      />
      <AppText isNumeric weight="bold" align="center" aria-live="polite" style={{ minWidth: 36 }}>
        {offsetMinutes > 0 ? `+${offsetMinutes}` : offsetMinutes}
      </AppText>
      <IconButton
        variant="tinted"
        icon="plus"
        label={t('timetable.calculation.later', { prayer })}
        isDisabled={offsetMinutes >= MAX_CALCULATION_OFFSET_MINUTES}
        onPress={() => onChange(offsetMinutes + 1)}
      />
    </Row>
  );
}
