import { lazy, Suspense, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Row } from '../../components/layout/Flex';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import type { PrayerSchedule } from '../../hooks/usePrayerSchedule';
import { joinDetails } from '../../utils/joinDetails';
import { useTimetableSources, type TimetableSource } from './useTimetableSources';

// The sheet brings FlashList, which Home does not otherwise need.
const LazyOptionSheet = lazy(async () => ({
  default: (await import('../../components/overlays/OptionSheet')).OptionSheet<
    TimetableSource['value']
  >,
}));

export interface SourceSwitcherProps {
  source: TimetableSource;
  onSelect: (sourceValue: TimetableSource['value']) => void;
}

export function SourceSwitcher({
  source,
  schedule,
  onSelect,
}: SourceSwitcherProps & { schedule: PrayerSchedule }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate } = useFormatters();
  const isWide = useIsWide();
  const sources = useTimetableSources();
  const [isOpen, setIsOpen] = useState(false);
  const dateText = formatDate(schedule.today, isWide ? 'weekdayDayMonth' : 'weekdayShortDayMonth');

  return (
    <>
      <AnimatedPressable
        pressedScale={0.98}
        onPress={() => setIsOpen(true)}
        style={{ minHeight: MIN_TOUCH_SIZE, maxWidth: '100%' }}
      >
        <Row gap={4}>
          <AppText
            variant={isWide ? 'subtitle' : 'heading'}
            color="onSky"
            numberOfLines={2}
            style={{ flexShrink: 1 }}
          >
            {source.label}
          </AppText>
          <Icon name="chevron-down" size={20} color="onSky" />
        </Row>
        <AppText variant={isWide ? 'body' : 'caption'} color="onSky">
          {joinDetails(
            dateText,
            formatHijriDate(schedule.today, source.timetable.hijriOffsetDays),
            schedule.timeZoneNote,
          )}
        </AppText>
      </AnimatedPressable>
      {isOpen && (
        <Suspense>
          <LazyOptionSheet
            title={t('home.showTimesFor')}
            options={sources}
            value={source.value}
            onSelect={onSelect}
            onClose={() => setIsOpen(false)}
          />
        </Suspense>
      )}
    </>
  );
}
