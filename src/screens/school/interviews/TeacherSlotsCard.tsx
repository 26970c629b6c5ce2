import type { CalendarDate, InterviewSlot, StudentSummary, Teacher } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { Notice } from '../../../components/common/Notice';
import { AppointmentSummary } from './AppointmentSummary';
import { SlotGrid } from './SlotGrid';
import { TeacherSummary } from './TeacherSummary';
import { useInterviewFormatters } from './useInterviewFormatters';
import { useRequestedSlots } from './useQueuedInterviewWrites';

interface TeacherSlotsCardProps {
  organizationId: string;
  student: StudentSummary;
  teacher: Teacher;
  /** In time order, with at least one that is free. */
  slots: InterviewSlot[];
  hasInterview: boolean;
  onSelect: (slot: InterviewSlot) => void;
}

export function TeacherSlotsCard({
  organizationId,
  student,
  teacher,
  slots,
  hasInterview,
  onSelect,
}: TeacherSlotsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay, formatStart } = useInterviewFormatters(organizationId);
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const [requestedSlot] = useRequestedSlots(slots, student.id);
  const dates = [...new Set(slots.filter(slot => slot.isFree).map(slot => slot.date))];
  const dateOptions = dates.map(value => ({ value, label: formatDay(value) }));
  const dateOption = dateOptions.find(({ value }) => value === selectedDate) ?? dateOptions[0];

  if (requestedSlot) {
    return (
      <Card accessibilityLabel={teacher.name}>
        <TeacherSummary organizationId={organizationId} student={student} teacher={teacher} />
        <AppointmentSummary organizationId={organizationId} appointment={requestedSlot} />
        <Notice tone="warning" icon="timer-sand" message={t('interviews.booking.waiting')} />
      </Card>
    );
  }

  return (
    <Card accessibilityLabel={teacher.name}>
      <TeacherSummary organizationId={organizationId} student={student} teacher={teacher} />
      {dateOptions.length > 1 ? (
        <ChipGroup
          accessibilityLabel={t('interviews.fields.date')}
          options={dateOptions}
          value={dateOption?.value}
          onChange={setSelectedDate}
        />
      ) : (
        <AppText variant="caption" weight="bold">
          {dateOption?.label}
        </AppText>
      )}
      <SlotGrid
        slots={slots.filter(slot => slot.date === dateOption?.value)}
        getActionLabel={slot => t('interviews.booking.slot', { time: formatStart(slot) })}
        onPress={onSelect}
      />
      {hasInterview && (
        <AppText variant="caption" color="secondary">
          {t('interviews.move.invitation')}
        </AppText>
      )}
    </Card>
  );
}
