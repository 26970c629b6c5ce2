import { tasbihCounterSchema, type TasbihCounter } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NumberField } from '../../../components/forms/NumberField';
import { TextField } from '../../../components/forms/TextField';
import { isDhikrPresetId } from '../../../constants/dhikrPresets';
import { useAppForm } from '../../../hooks/useAppForm';
import { useConfirm } from '../../../hooks/useOverlays';
import { useAppDispatch } from '../../../store/storeHooks';
import { counterAdded, counterDeleted, counterEdited } from '../../../store/tasbihSlice';
import { generateId } from '../../../utils/generateId';
import { getCounterLabel } from './getCounterLabel';

const NO_TARGET = 0;
const SUGGESTED_TARGETS = [33, 99, 100, 1000];

interface CounterSheetProps {
  /** The active counter. Without it, the sheet adds one. */
  counter?: TasbihCounter;
  onClose: () => void;
}

export function CounterSheet({ counter, onClose }: CounterSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const isPreset = counter !== undefined && isDhikrPresetId(counter.id);
  const initialLabel = counter ? getCounterLabel(counter) : '';

  const form = useAppForm({
    schema: tasbihCounterSchema,
    defaultValues: { label: initialLabel, target: counter?.target ?? null },
    async onSubmit({ label, target }) {
      const settings = { label: isPreset ? null : label, target };
      dispatch(counter ? counterEdited(settings) : counterAdded({ id: generateId(), ...settings }));
      onClose();
    },
  });

  async function deleteCounter(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tools.tasbih.confirmDelete.title', { label: initialLabel }),
      message: t('tools.tasbih.confirmDelete.message'),
      confirmLabel: t('tools.tasbih.confirmDelete.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      onClose();
      dispatch(counterDeleted());
    }
  }

  function chooseTarget(target: number): void {
    form.setValue('target', target === NO_TARGET ? null : target, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      form={form}
      title={counter ? initialLabel : t('tools.tasbih.add')}
      secondaryAction={
        counter && !isPreset
          ? { label: t('common.delete'), variant: 'danger', onPress: deleteCounter }
          : undefined
      }
      onClose={onClose}
    >
      {!isPreset && (
        <TextField
          form={form}
          name="label"
          label={t('tools.tasbih.label')}
          autoFocus={!counter}
          nextFieldName="target"
        />
      )}
      <NumberField
        form={form}
        name="target"
        inputMode="numeric"
        label={t('tools.tasbih.target')}
        hint={t('tools.tasbih.targetHint')}
      />
      <ChipGroup
        accessibilityLabel={t('tools.tasbih.suggestedTargets')}
        options={[
          { value: NO_TARGET, label: t('tools.tasbih.noTarget') },
          ...SUGGESTED_TARGETS.map(value => ({ value, label: String(value) })),
        ]}
        value={form.watch('target') ?? NO_TARGET}
        onChange={chooseTarget}
      />
    </FormSheet>
  );
}
