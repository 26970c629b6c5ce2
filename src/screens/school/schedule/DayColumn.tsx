import type { ScheduleSlot } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import type { ClassSubject } from './getSubjectTone';
import type { ScheduleDay, ScheduleOwner } from './scheduleDays';
import { SlotCard } from './SlotCard';

/** Given only to an admin. */
export interface SlotActions {
  addSlot: (day: ScheduleDay) => void;
  editSlot: (slot: ScheduleSlot) => void;
}

interface DayColumnProps {
  day: ScheduleDay;
  owner: ScheduleOwner;
  subjects: ClassSubject[];
  isToday: boolean;
  actions?: SlotActions;
}

export function DayColumn({ day, isToday, actions, ...slotProps }: DayColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate } = useFormatters();
  const isWide = useIsWide();
  const weekdayName = formatDate(day.date, 'weekday');

  return (
    <Card
      padding={isWide ? 8 : 16}
      gap={8}
      accessibilityLabel={weekdayName}
      style={isWide && { flex: 1, borderColor: isToday ? colors.primary : colors.border }}
    >
      <Row isWrapping gap={4} justify="space-between" style={isWide && { padding: 6 }}>
        <AppText role="heading" variant="heading">
          {weekdayName}
        </AppText>
        <AppText variant="caption" weight="semibold" color={isToday ? 'primary' : 'secondary'}>
          {isToday ? t('common.today') : formatDate(day.date, 'dayMonthShort')}
        </AppText>
      </Row>
      {day.slots.map(slot => (
        <SlotCard
          key={slot.id}
          {...slotProps}
          slot={slot}
          onPress={actions && (() => actions.editSlot(slot))}
        />
      ))}
      {day.slots.length === 0 && (
        <Column gap={8} align="center" style={{ paddingVertical: 24 }}>
          <IconTile
            icon={day.holidayName ? 'beach' : 'calendar-blank-outline'}
            tone={day.holidayName ? 'warning' : 'neutral'}
          />
          <AppText variant="caption" color="secondary" align="center">
            {day.holidayName ?? t('schedule.noLessons')}
          </AppText>
        </Column>
      )}
      {actions && day.holidayName === undefined && (
        <Column style={{ marginTop: 'auto' }}>
          <Button
            isCompact
            variant="secondary"
            icon="plus"
            label={t('common.add')}
            accessibilityLabel={t('schedule.slot.addOnWeekday', { weekday: weekdayName })}
            onPress={() => actions.addSlot(day)}
          />
        </Column>
      )}
    </Card>
  );
}
