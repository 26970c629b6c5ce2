import { FIRST_AYAH, getSurah } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/layout/Flex';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useLanguage } from '../../../hooks/useLanguage';
import { useAppSelector } from '../../../store/storeHooks';
import { toReaderParams } from './readerParams';
import { useQuranLabels } from './useQuranLabels';

export function ContinueReadingCard(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const language = useLanguage();
  const { formatSurahName, formatJuzAndPage } = useQuranLabels();
  const lastRead = useAppSelector(state => state.quran.lastRead);
  const position = lastRead ?? FIRST_AYAH;
  const { arabicName, ayahCount } = getSurah(position.surah);

  return (
    <AnimatedPressable
      to={{ screen: 'QuranReader', params: toReaderParams(position) }}
      pressedScale={0.98}
      style={styles.card}
    >
      <BrandGradient />
      <Row gap={12}>
        <Column isExpanded gap={2}>
          <AppText variant="caption" weight="bold" color="gold">
            {t(lastRead ? 'tools.quran.continueReading' : 'tools.quran.startReading')}
          </AppText>
          <AppText variant="title" color="onSky">
            {formatSurahName(position.surah)}
          </AppText>
          <AppText variant="caption" color="onSky">
            {formatJuzAndPage(position)}
          </AppText>
        </Column>
        {language !== 'ar' && (
          <ScriptureText aria-hidden color="onSky" fontSize={34} maxFontSizeMultiplier={1}>
            {arabicName}
          </ScriptureText>
        )}
      </Row>
      <Row gap={12}>
        <View style={styles.track}>
          <View style={[styles.progress, { width: `${(100 * position.ayah) / ayahCount}%` }]} />
        </View>
        <AppText variant="caption" weight="bold" color="onSky">
          {t('tools.quran.ayahProgress', { number: position.ayah, ayahCount })}
        </AppText>
        <Icon name="arrow-right" size={20} color="onSky" />
      </Row>
    </AnimatedPressable>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    card: { gap: 8, padding: 20, paddingTop: 12, borderRadius: RADII.card, overflow: 'hidden' },
    track: { flex: 1, borderRadius: RADII.pill, backgroundColor: colors.onSkyTint },
    progress: { height: 6, minWidth: 6, borderRadius: RADII.pill, backgroundColor: colors.gold },
  });
}
