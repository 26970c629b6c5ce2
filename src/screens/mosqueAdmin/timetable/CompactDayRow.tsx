import {
  getDateParts,
  PRAYERS,
  type EditorDay,
  type EnteredPrayerDay,
  type PrayerTimeField,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextStyle } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Column, Row } from '../../../components/layout/Flex';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { EMPTY_TIME_MARK, findCellTint } from './dayAppearance';
import { useFormatFieldTime } from './useFormatFieldTime';

/** Five columns of times fit a phone only up to this text scale. */
const MAX_FONT_SCALE = 1.2;

interface CompactDayRowProps {
  times: EnteredPrayerDay;
  marks?: Pick<EditorDay, 'changedFields' | 'problems'>;
  /** A small icon at the end of the row. */
  trailing?: ReactNode;
}

export function CompactDayHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.row}>
      <Column style={styles.date} />
      {PRAYERS.map(prayer => (
        <AppText
          key={prayer}
          variant="label"
          color="secondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.prayerName}
        >
          {t(`prayer.names.${prayer}`)}
        </AppText>
      ))}
      <Column style={styles.trailing} />
    </Row>
  );
}

/** One day in a phone's width: each prayer's adhan above its iqamah. */
export function CompactDayRow({ times, marks, trailing }: CompactDayRowProps): ReactNode {
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const formatFieldTime = useFormatFieldTime();

  function getMarkStyle(field: PrayerTimeField): TextStyle | undefined {
    const tint = marks && findCellTint(marks, field);
    return tint && { backgroundColor: colors[tint], textDecorationLine: 'underline' };
  }

  return (
    <Row gap={0} style={styles.row}>
      <Column gap={0} style={styles.date}>
        <AppText
          variant="label"
          weight="medium"
          color="secondary"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatDate(times.date, 'weekdayShort')}
        </AppText>
        <AppText weight="extrabold" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getDateParts(times.date).day}
        </AppText>
      </Column>
      {PRAYERS.map(prayer => (
        <Column key={prayer} isExpanded align="center" gap={2}>
          {(['adhan', 'iqamah'] as const).map(kind => (
            <AppText
              key={kind}
              isNumeric
              variant="caption"
              weight={kind === 'iqamah' ? 'bold' : 'medium'}
              color={kind === 'iqamah' ? 'text' : 'secondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.time, getMarkStyle(`${prayer}.${kind}`)]}
            >
              {formatFieldTime(times[prayer][kind], `${prayer}.${kind}`) || EMPTY_TIME_MARK}
            </AppText>
          ))}
        </Column>
      ))}
      <Column style={styles.trailing}>{trailing}</Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: 4, paddingEnd: 8, paddingVertical: 9 },
  date: { width: 44 },
  // The margin lets "Maghrib" use its neighbours' spare width on a narrow phone.
  prayerName: { flex: 1, marginHorizontal: -4 },
  trailing: { width: 16 },
  time: { paddingHorizontal: 2, borderRadius: 5, overflow: 'hidden' },
});
