import { BASMALA, getSurah, hasBasmalaHeading } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ArchBackground } from '../../../components/artwork/ArchBackground';
import { AppText } from '../../../components/common/AppText';
import { Column } from '../../../components/layout/Flex';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { RADII } from '../../../constants/theme';
import { useQuranLabels } from './useQuranLabels';
import { ViewModeSwitch } from './ViewModeSwitch';

export interface SurahHeaderProps {
  surahNumber: number;
  fontSize: number;
}

export const SurahHeader = memo(function SurahHeader({
  surahNumber,
  fontSize,
}: SurahHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { describeSurah } = useQuranLabels();
  const { arabicName, revelationCity } = getSurah(surahNumber);
  return (
    <Column gap={0}>
      <Column gap={4} style={styles.banner}>
        <ArchBackground />
        <ScriptureText isCentered color="onSky" fontSize={36}>
          {arabicName}
        </ScriptureText>
        <AppText variant="caption" weight="semibold" color="onSky" align="center">
          {describeSurah(surahNumber, t(`tools.quran.revelation.${revelationCity}`))}
        </AppText>
      </Column>
      <ViewModeSwitch />
      {hasBasmalaHeading(surahNumber) && (
        <ScriptureText isCentered fontSize={fontSize} style={styles.basmala}>
          {BASMALA}
        </ScriptureText>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  banner: {
    marginBottom: 12,
    paddingHorizontal: 16,
    paddingBottom: 20,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  basmala: { marginVertical: 4 },
});
