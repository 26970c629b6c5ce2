import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { readerSettingsChanged } from '../../../store/quranSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';

const VIEW_MODES = ['ayah', 'continuous'] as const;

export function ViewModeSwitch(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentViewMode = useAppSelector(state => state.quran.viewMode);
  return (
    <SegmentedControl
      accessibilityLabel={t('tools.quran.settings.view')}
      options={VIEW_MODES.map(value => ({ value, label: t(`tools.quran.viewModes.${value}`) }))}
      value={currentViewMode}
      onChange={viewMode => dispatch(readerSettingsChanged({ viewMode }))}
    />
  );
}
