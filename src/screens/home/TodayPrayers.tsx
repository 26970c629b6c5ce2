import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Divider } from '../../components/common/Divider';
import { Icon } from '../../components/common/Icon';
import { TextButton } from '../../components/common/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { DaySessionRows } from '../../components/prayer/DaySessionRows';
import { PrayerColumns } from '../../components/prayer/PrayerColumns';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { TimetableFootnote } from '../../components/prayer/TimetableFootnote';
import { FLOATING_SHADOW, GUTTER } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { PrayerDayTable } from '../prayerTimes/PrayerDayTable';
import type { TimetableSource } from './useTimetableSources';

interface TodayPrayersProps {
  source: TimetableSource;
  /** Its `day` is today or tomorrow. */
  schedule: PrayerSchedule;
}

/** The phone's card, which overlaps the hero. */
export function TodayPrayersStrip({ source, schedule }: TodayPrayersProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { day, today } = schedule;
  return (
    <Card padding={4} gap={4} to={{ screen: 'PrayerTimes' }} style={styles.strip}>
      <PrayerColumns isProminent schedule={schedule} />
      <Column gap={8} style={styles.stripFooter}>
        {day.jumuahSessions.length + day.specialPrayers.length > 0 && (
          <DaySessionRows timetable={source.timetable} day={day} />
        )}
        <Divider />
        <Row isWrapping>
          <AppText variant="caption" color="secondary" style={styles.growing}>
            {joinDetails(
              day.date > today && t('common.tomorrow'),
              t('home.sunriseTime', { time: formatTime(day.sunrise.time) }),
            )}
          </AppText>
          <Row gap={2}>
            {day.source === 'calculated' ? (
              <PrayerSourceLabel source={day.source} />
            ) : (
              <AppText variant="caption" weight="bold" color="primary">
                {t('home.allTimes')}
              </AppText>
            )}
            <Icon name="chevron-right" size={18} color="primary" />
          </Row>
        </Row>
      </Column>
    </Card>
  );
}

export function TodayPrayersCard({ source, schedule }: TodayPrayersProps): ReactNode {
  const { t } = useTranslation();
  const { day, today } = schedule;
  return (
    <Card padding={20} style={{ paddingBottom: 4 }}>
      <Row isWrapping>
        <AppText role="heading" aria-level={2} variant="heading" style={styles.growing}>
          {day.date > today ? t('home.tomorrowsPrayers') : t('home.todaysPrayers')}
        </AppText>
        <PrayerSourceLabel source={day.source} />
      </Row>
      <PrayerDayTable schedule={schedule} hasReminderButtons={source.isReminderSource} />
      <DaySessionRows timetable={source.timetable} day={day} />
      <Row gap={16} style={styles.cardFooter}>
        <Column isExpanded>
          <TimetableFootnote timetable={source.timetable} days={[day]} />
        </Column>
        <TextButton label={t('home.allTimes')} to={{ screen: 'PrayerTimes' }} />
        {source.value !== null && (
          <TextButton
            label={t('prayer.month.link')}
            to={{ screen: 'PrayerMonth', params: { organizationId: source.value } }}
          />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { marginTop: -30, marginHorizontal: GUTTER, padding: 6, boxShadow: FLOATING_SHADOW },
  stripFooter: { paddingHorizontal: 8, paddingTop: 2, paddingBottom: 4 },
  cardFooter: { marginTop: -8 },
  growing: { flexGrow: 1 },
});
