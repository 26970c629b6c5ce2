import {
  addCalendarDays,
  formatShortDateRange,
  inboxDateRangeSchema,
  type DateRange,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { Row } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { Sheet } from '../../components/overlays/Sheet';
import { useAppForm } from '../../hooks/useAppForm';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { getDeviceTimeZone } from '../../utils/getDeviceTimeZone';

const PRESETS = [
  { labelKey: 'common.today', dayCount: 1 },
  { labelKey: 'messages.filters.lastWeek', dayCount: 7 },
  { labelKey: 'messages.filters.lastMonth', dayCount: 30 },
] as const;

interface SentDateProps {
  value: DateRange | null;
  onChange: (dateRange: DateRange | null) => void;
}

function SentDateSheet({
  value,
  onChange,
  onClose,
}: SentDateProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday(getDeviceTimeZone());

  function getLastDays(dayCount: number): DateRange {
    return { startDate: addCalendarDays(today, 1 - dayCount), endDate: today };
  }

  function selectRange(dateRange: DateRange | null): void {
    onClose();
    onChange(dateRange);
  }

  const form = useAppForm({
    schema: inboxDateRangeSchema,
    defaultValues: value ?? getLastDays(7),
    onSubmit: async dateRange => selectRange(dateRange),
  });

  return (
    <Sheet
      title={t('messages.filters.date')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          submitLabel={t('messages.filters.apply')}
          secondaryAction={{
            label: t('messages.filters.anyDate'),
            onPress: () => selectRange(null),
          }}
        />
      }
    >
      <Row isWrapping>
        {PRESETS.map(({ labelKey, dayCount }) => (
          <Chip
            key={dayCount}
            role="radio"
            label={t(labelKey)}
            isSelected={
              value?.endDate === today && value.startDate === getLastDays(dayCount).startDate
            }
            onPress={() => selectRange(getLastDays(dayCount))}
          />
        ))}
      </Row>
      <Grid wideColumnCount={2}>
        <DateTimeField
          form={form}
          name="startDate"
          mode="date"
          label={t('messages.filters.from')}
        />
        <DateTimeField form={form} name="endDate" mode="date" label={t('messages.filters.until')} />
      </Grid>
    </Sheet>
  );
}

export function SentDateChip({ value, onChange }: SentDateProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Chip
        role="button"
        label={value ? formatShortDateRange(value, language) : t('messages.filters.date')}
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SentDateSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
