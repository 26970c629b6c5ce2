import type { CalendarDate, PrayerTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedPressable, type PressAction } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/layout/Flex';
import { TextBlock } from '../../components/layout/TextBlock';
import { DaySessionRows } from '../../components/prayer/DaySessionRows';
import { PrayerColumns } from '../../components/prayer/PrayerColumns';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { TimetableFootnote } from '../../components/prayer/TimetableFootnote';
import type { IconName } from '../../constants/icons';
import { MIN_TOUCH_SIZE, type Tone } from '../../constants/theme';
import { useIsWide } from '../../hooks/useIsWide';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { PrayerDayTable } from './PrayerDayTable';
import { PrayerDayTiles } from './PrayerDayTiles';

interface TimetableCardProps extends PressAction {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  timetable: PrayerTimetable;
  /** Defaults to today at the timetable's location, or to tomorrow after the last prayer. */
  date?: CalendarDate;
  /** Adds sunrise, the time to the next prayer and the reminder buttons. */
  isExpanded?: boolean;
}

export function TimetableCard({
  title,
  subtitle,
  icon,
  tone,
  timetable,
  date,
  isExpanded = false,
  ...headerAction
}: TimetableCardProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const schedule = usePrayerSchedule(timetable, date);
  const { day, today, timeZoneNote } = schedule;
  const dateNote = !date && day.date > today && t('common.tomorrow');

  return (
    <Card accessibilityLabel={title}>
      <AnimatedPressable {...headerAction} pressedScale={0.98}>
        <Row gap={12} style={{ minHeight: MIN_TOUCH_SIZE }}>
          <IconTile icon={icon} tone={tone} />
          <TextBlock trailing={<PrayerSourceLabel source={day.source} />}>
            <AppText weight="bold">{title}</AppText>
            <AppText variant="caption" color="secondary">
              {joinDetails(subtitle, dateNote, timeZoneNote)}
            </AppText>
          </TextBlock>
        </Row>
      </AnimatedPressable>
      {!isExpanded && <PrayerColumns schedule={schedule} />}
      {isExpanded && isWide && <PrayerDayTiles schedule={schedule} />}
      {isExpanded && !isWide && <PrayerDayTable hasReminderButtons schedule={schedule} />}
      <DaySessionRows timetable={timetable} day={day} />
      <TimetableFootnote timetable={timetable} days={[day]} />
    </Card>
  );
}
