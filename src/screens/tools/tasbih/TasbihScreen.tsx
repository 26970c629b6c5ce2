import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { SplitView } from '../../../components/layout/SplitView';
import { AFTER_PRAYER_PRESET_IDS } from '../../../constants/dhikrPresets';
import { useIsWide } from '../../../hooks/useIsWide';
import { useAppSelector } from '../../../store/storeHooks';
import { getActiveCounter } from '../../../store/tasbihSlice';
import { CounterControls } from './CounterControls';
import { CounterChips, CounterList } from './CounterPicker';
import { CounterSheet } from './CounterSheet';
import { TasbihPad } from './TasbihPad';

export function TasbihScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const counter = useAppSelector(state => getActiveCounter(state.tasbih));
  const [isAdding, setIsAdding] = useState(false);
  const sequenceIndex = AFTER_PRAYER_PRESET_IDS.findIndex(id => id === counter.id);

  const activeCounter = (
    <>
      <TasbihPad counter={counter} />
      <CounterControls counter={counter} />
    </>
  );
  return (
    <Screen
      isScrollable={false}
      title={t('tools.tasbih.title')}
      subtitle={
        sequenceIndex === -1
          ? t('tools.tasbih.anyTime')
          : t('tools.tasbih.afterPrayer', {
              number: sequenceIndex + 1,
              total: AFTER_PRAYER_PRESET_IDS.length,
            })
      }
      actions={[
        { icon: 'plus', label: t('tools.tasbih.add'), onPress: () => setIsAdding(true) },
        { icon: 'history', label: t('tools.history.link'), to: { screen: 'TasbihHistory' } },
      ]}
      toolbar={!isWide && <CounterChips />}
    >
      {isWide ? <SplitView list={<CounterList />} detail={activeCounter} /> : activeCounter}
      {isAdding && <CounterSheet onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
