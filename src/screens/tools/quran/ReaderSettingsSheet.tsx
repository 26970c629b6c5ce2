import { BASMALA } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { IconButton } from '../../../components/common/IconButton';
import { Row } from '../../../components/layout/Flex';
import { Sheet } from '../../../components/overlays/Sheet';
import { QuranCredit } from '../../../components/quran/QuranCredit';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { readerSettingsChanged } from '../../../store/quranSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { ViewModeSwitch } from './ViewModeSwitch';

const FONT_SIZE_RANGE = { min: 18, max: 46, step: 4 };

export function ReaderSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const fontSize = useAppSelector(state => state.quran.fontSize);

  function stepFontSize(direction: -1 | 1): void {
    dispatch(readerSettingsChanged({ fontSize: fontSize + direction * FONT_SIZE_RANGE.step }));
  }

  return (
    <Sheet
      title={t('tools.quran.settings.title')}
      subtitle={t('tools.quran.tapHint')}
      onClose={onClose}
    >
      <Card>
        <ScriptureText isCentered fontSize={fontSize}>
          {BASMALA}
        </ScriptureText>
        <Divider />
        <Row justify="space-between">
          <IconButton
            icon="minus"
            label={t('tools.quran.settings.smaller')}
            isDisabled={fontSize <= FONT_SIZE_RANGE.min}
            onPress={() => stepFontSize(-1)}
          />
          <AppText weight="bold" align="center" aria-live="polite" style={{ flex: 1 }}>
            {t('tools.quran.settings.textSize', { fontSize })}
          </AppText>
          <IconButton
            icon="plus"
            label={t('tools.quran.settings.larger')}
            isDisabled={fontSize >= FONT_SIZE_RANGE.max}
            onPress={() => stepFontSize(1)}
          />
        </Row>
      </Card>
      <ViewModeSwitch />
      <QuranCredit />
    </Sheet>
  );
}
