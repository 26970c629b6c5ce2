import type { WallClockTime } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText, type AppTextProps } from '../common/AppText';

const ESTIMATE_MARK = '≈';

interface TimeTextProps extends AppTextProps {
  /** Undefined reads "Not listed". */
  time: WallClockTime | undefined;
  isEstimated?: boolean;
  /** Omits "am" and "pm", where the prayer's name implies them and five columns must fit. */
  isDayPeriodHidden?: boolean;
}

/** A time for tight columns: on a 12-hour clock, "am" and "pm" are set smaller. */
export function TimeText({
  time,
  isEstimated = false,
  isDayPeriodHidden = false,
  ...textProps
}: TimeTextProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (!time) {
    return (
      <AppText color="secondary" {...textProps} variant="label" weight="medium">
        {t('prayer.notListed')}
      </AppText>
    );
  }
  const [digits, dayPeriod] = formatTime(time).split(/(?=\s)/);
  return (
    <AppText isNumeric {...textProps}>
      {isEstimated && ESTIMATE_MARK}
      {digits}
      {dayPeriod && !isDayPeriodHidden ? <Text style={{ fontSize: 10 }}>{dayPeriod}</Text> : null}
    </AppText>
  );
}
