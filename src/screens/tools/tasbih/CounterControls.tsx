import type { TasbihCounter } from '@riwaq/core';
import { useContext, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column, Row } from '../../../components/layout/Flex';
import { ScrollEndPaddingContext } from '../../../components/layout/ScrollArea';
import { AFTER_PRAYER_PRESET_IDS, isDhikrPresetId } from '../../../constants/dhikrPresets';
import { useConfirm } from '../../../hooks/useOverlays';
import { useAppDispatch } from '../../../store/storeHooks';
import { counterReset, counterSelected, incrementUndone } from '../../../store/tasbihSlice';
import { CounterSheet } from './CounterSheet';
import { getCounterLabel } from './getCounterLabel';

/** Offers the next dhikr of the after-prayer sequence once `counter` has reached its target. */
function NextDhikrButton({ counter }: { counter: TasbihCounter }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const index = AFTER_PRAYER_PRESET_IDS.findIndex(id => id === counter.id);
  const nextId = index === -1 ? undefined : AFTER_PRAYER_PRESET_IDS[index + 1];

  if (!nextId || counter.target === null || counter.count < counter.target) {
    return null;
  }
  return (
    <Button
      label={t('tools.next', { name: t(`tools.tasbih.presets.${nextId}.label`) })}
      onPress={() => dispatch(counterSelected(nextId))}
    />
  );
}

export function CounterControls({ counter }: { counter: TasbihCounter }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirm();
  const paddingBottom = useContext(ScrollEndPaddingContext);
  const [isEditing, setIsEditing] = useState(false);
  const isPreset = isDhikrPresetId(counter.id);

  async function resetCounter(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tools.tasbih.confirmReset.title', { label: getCounterLabel(counter) }),
      message: t('tools.tasbih.confirmReset.message', { total: counter.count }),
      confirmLabel: t('tools.tasbih.confirmReset.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(counterReset());
    }
  }

  const buttonProps = { variant: 'secondary', isCompact: true, isExpanded: true } as const;
  return (
    <Column style={{ width: '100%', maxWidth: 480, alignSelf: 'center', paddingBottom }}>
      <NextDhikrButton counter={counter} />
      <Row isWrapping>
        <Button
          {...buttonProps}
          icon="undo"
          label={t('common.undo')}
          isDisabled={counter.count === 0}
          onPress={() => dispatch(incrementUndone())}
        />
        <Button
          {...buttonProps}
          icon="restore"
          label={t('tools.tasbih.reset')}
          isDisabled={counter.count === 0}
          onPress={() => void resetCounter()}
        />
        <Button
          {...buttonProps}
          icon={isPreset ? 'target' : 'pencil-outline'}
          label={t(isPreset ? 'tools.tasbih.target' : 'common.edit')}
          onPress={() => setIsEditing(true)}
        />
      </Row>
      {isEditing && <CounterSheet counter={counter} onClose={() => setIsEditing(false)} />}
    </Column>
  );
}
