import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { counterSelected } from '../../../store/tasbihSlice';
import { getCounterLabel } from './getCounterLabel';

/** Chooses the active counter on a phone. */
export function CounterChips(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { counters, activeCounterId } = useAppSelector(state => state.tasbih);
  return (
    // A new counter is listed first. Remounting scrolls back to it.
    <HorizontalScroll key={counters.length}>
      <ChipGroup
        accessibilityLabel={t('tools.tasbih.choose')}
        options={counters.map(counter => ({ value: counter.id, label: getCounterLabel(counter) }))}
        value={activeCounterId}
        onChange={counterId => dispatch(counterSelected(counterId))}
      />
    </HorizontalScroll>
  );
}

/** Chooses the active counter on a wide screen. */
export function CounterList(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { counters, activeCounterId } = useAppSelector(state => state.tasbih);
  return (
    <ScrollArea>
      <RowGroup>
        {counters.map(counter => (
          <ListRow
            key={counter.id}
            title={getCounterLabel(counter)}
            subtitle={t(
              counter.target === null ? 'tools.tasbih.counted' : 'tools.tasbih.progress',
              { total: counter.count, target: counter.target },
            )}
            selection={{ role: 'radio', isChecked: counter.id === activeCounterId }}
            isHighlighted={counter.id === activeCounterId}
            onPress={() => dispatch(counterSelected(counter.id))}
          />
        ))}
      </RowGroup>
    </ScrollArea>
  );
}
