import {
  ASR_SCHOOLS,
  CALCULATION_METHODS,
  TIME_FORMATS,
  type CalculationSettings,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { FieldLayout } from '../../components/forms/FieldLayout';
import { SelectInput } from '../../components/forms/SelectInput';
import { Sheet } from '../../components/overlays/Sheet';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { settingsChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/storeHooks';

export function PrayerSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { timeFormat } = useFormatters();
  const calculation = useCalculationSettings();

  function changeCalculation(changes: Partial<CalculationSettings>): void {
    dispatch(settingsChanged({ calculation: { ...calculation, ...changes } }));
  }

  return (
    <Sheet
      title={t('prayer.settings.title')}
      onClose={onClose}
      footer={<Button isExpanded label={t('common.done')} onPress={onClose} />}
    >
      <FieldLayout label={t('prayer.method')} hint={t('prayer.settings.methodHint')}>
        <SelectInput
          accessibilityLabel={t('prayer.method')}
          options={CALCULATION_METHODS.map(value => ({
            value,
            label: t(`prayer.methods.${value}`),
          }))}
          value={calculation.method}
          onChange={method => changeCalculation({ method })}
        />
      </FieldLayout>
      <FieldLayout label={t('prayer.asrSchool')}>
        <ChipGroup
          accessibilityLabel={t('prayer.asrSchool')}
          options={ASR_SCHOOLS.map(value => ({ value, label: t(`prayer.asrSchools.${value}`) }))}
          value={calculation.asrSchool}
          onChange={asrSchool => changeCalculation({ asrSchool })}
        />
      </FieldLayout>
      <FieldLayout label={t('prayer.settings.timeFormat')}>
        <ChipGroup
          accessibilityLabel={t('prayer.settings.timeFormat')}
          options={TIME_FORMATS.map(value => ({
            value,
            label: t(`prayer.settings.timeFormats.${value}`),
          }))}
          value={timeFormat}
          onChange={value => dispatch(settingsChanged({ timeFormat: value }))}
        />
      </FieldLayout>
    </Sheet>
  );
}
