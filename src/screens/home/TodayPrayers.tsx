import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { TextButton } from '../../components/common/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { DaySessionRows } from '../../components/prayer/DaySessionRows';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { TimetableFootnote } from '../../components/prayer/TimetableFootnote';
import { FLOATING_SHADOW, GUTTER } from '../../constants/theme';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { PrayerColumns } from '../../components/prayer/PrayerColumns';
import { PrayerDayTable } from '../prayerTimes/PrayerDayTable';
import type { TimetableSource } from './useTimetableSources';

interface TodayPrayersProps {
  source: TimetableSource;
  schedule: PrayerSchedule;
}

/** The phone's card, which overlaps the hero. */
export function TodayPrayersStrip({ source, schedule }: TodayPrayersProps): ReactNode {
  const { day } = schedule;
  return (
    <Card padding={4} gap={4} to={{ screen: 'PrayerTimes' }} style={styles.strip}>
      <PrayerColumns isProminent schedule={schedule} />
      {day.source === 'calculated' && (
        <Row justify="center" style={styles.stripFooter}>
          <PrayerSourceLabel source={day.source} />
        </Row>
      )}
      {day.jumuahSessions.length + day.specialPrayers.length > 0 && (
        <Column gap={8} style={styles.stripFooter}>
          <DaySessionRows timetable={source.timetable} day={day} />
        </Column>
      )}
    </Card>
  );
}

export function TodayPrayersCard({ source, schedule }: TodayPrayersProps): ReactNode {
  const { t } = useTranslation();
  const { day } = schedule;
  return (
    <Card padding={20} style={styles.card}>
      <Row gap={12} isWrapping style={styles.cardHeader}>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.cardTitle}>
          {t('home.todaysPrayers')}
        </AppText>
        <PrayerSourceLabel source={day.source} />
        <TextButton label={t('home.allTimes')} to={{ screen: 'PrayerTimes' }} />
        {source.value !== null && (
          <TextButton
            label={t('prayer.month.link')}
            to={{ screen: 'PrayerMonth', params: { organizationId: source.value } }}
          />
        )}
      </Row>
      <PrayerDayTable schedule={schedule} />
      <DaySessionRows timetable={source.timetable} day={day} />
      <TimetableFootnote
        timetable={source.timetable}
        hasEstimates={day.estimatedTimes.length > 0}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -30, marginHorizontal: GUTTER, padding: 6, boxShadow: FLOATING_SHADOW },
  stripFooter: { paddingHorizontal: 8, paddingBottom: 4 },
  card: { paddingTop: 8 },
  cardHeader: { rowGap: 0 },
  cardTitle: { flexGrow: 1 },
});
