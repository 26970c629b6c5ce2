import { getDateParts, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { DENSE_MAX_FONT_SCALE, RADII, TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { Column } from '../layout/Flex';
import { AppText } from './AppText';

export function DateTile({
  date,
  tone = 'primary',
}: {
  date: CalendarDate;
  tone?: Tone;
}): ReactNode {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      gap={0}
      align="center"
      justify="center"
      style={{
        minWidth: 48,
        padding: 4,
        borderRadius: RADII.tile,
        backgroundColor: colors[background],
      }}
    >
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
        {formatDate(date, 'monthShort').toUpperCase()}
      </AppText>
      <AppText
        variant="heading"
        weight="extrabold"
        color={foreground}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      >
        {getDateParts(date).day}
      </AppText>
    </Column>
  );
}
