import type { CalendarDate, EditorDay } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { Icon } from '../../../components/common/Icon';
import { RowGroup } from '../../../components/common/RowGroup';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { TextButton } from '../../../components/common/TextButton';
import { Row } from '../../../components/layout/Flex';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { CompactDayHeader, CompactDayRow } from './CompactDayRow';
import { SOURCE_APPEARANCES } from './dayAppearance';

interface MonthListProps {
  days: EditorDay[];
  today: CalendarDate;
  onOpenDay: (date: CalendarDate) => void;
}

/** The phone's month. The current month starts at today, with earlier days one tap away. */
export function MonthList({ days, today, onOpenDay }: MonthListProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const [isPastVisible, setIsPastVisible] = useState(false);
  const hiddenCount = isPastVisible
    ? 0
    : Math.max(
        0,
        days.findIndex(day => day.date === today),
      );

  return (
    <>
      <RowGroup>
        {hiddenCount > 0 && (
          <TextButton
            label={t('timetable.showEarlierDays')}
            onPress={() => setIsPastVisible(true)}
          />
        )}
        <CompactDayHeader />
        {days.slice(hiddenCount).map(day => {
          const { icon, tone } = SOURCE_APPEARANCES[day.source];
          const editLabel = t('timetable.editDay', {
            date: formatDate(day.date, 'weekdayDayMonth'),
          });
          return (
            <AnimatedPressable
              key={day.date}
              aria-label={`${editLabel}, ${t(`timetable.sources.${day.source}`)}`}
              pressedScale={0.99}
              onPress={() => onOpenDay(day.date)}
              style={{
                backgroundColor: day.date === today ? colors.primaryTint : colors.surface,
                outlineOffset: -3,
              }}
            >
              <CompactDayRow
                times={day.displayedTimes}
                marks={day}
                trailing={<Icon name={icon} size={15} color={tone} />}
              />
            </AnimatedPressable>
          );
        })}
      </RowGroup>
      <Row justify="center">
        <StatusLabel {...SOURCE_APPEARANCES.entered} label={t('timetable.sources.entered')} />
        <StatusLabel {...SOURCE_APPEARANCES.calculated} label={t('timetable.sources.calculated')} />
      </Row>
    </>
  );
}
