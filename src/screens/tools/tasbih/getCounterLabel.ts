import type { TasbihCounter } from '@riwaq/core';
import { t } from 'i18next';
import { isDhikrPresetId } from '../../../constants/dhikrPresets';

export function getCounterLabel({ id, label }: TasbihCounter): string {
  return isDhikrPresetId(id) ? t(`tools.tasbih.presets.${id}.label`) : (label ?? '');
}
