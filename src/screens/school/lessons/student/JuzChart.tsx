import { isJuzComplete, type JuzProgress } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Row } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import type { AppTheme } from '../../../../constants/theme';
import { useStyles } from '../../../../hooks/useAppTheme';

const JUZ_PER_ROW = 10;

function JuzCell({ juz }: { juz: JuzProgress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { number, ayahCount, markedAyahCount } = juz;
  const isComplete = isJuzComplete(juz);
  const incompleteColor = markedAyahCount > 0 ? 'text' : 'secondary';
  return (
    <View
      accessible
      role="img"
      aria-label={t('lessons.progress.juz', { number, ayahCount, markedAyahCount })}
      style={styles.cell}
    >
      <View
        style={[
          styles.fill,
          markedAyahCount > 0 && !isComplete && styles.partialFill,
          { height: `${(markedAyahCount / ayahCount) * 100}%` },
        ]}
      />
      <AppText
        isNumeric
        variant="label"
        color={isComplete ? 'onPrimary' : incompleteColor}
        maxFontSizeMultiplier={1.2}
      >
        {number}
      </AppText>
    </View>
  );
}

export function JuzChart({ juzProgress }: { juzProgress: JuzProgress[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessibilityLabel={t('lessons.progress.title')}>
      <Row justify="space-between" isWrapping>
        <AppText role="heading" aria-level={2} weight="bold">
          {t('lessons.progress.title')}
        </AppText>
        <AppText variant="caption" color="secondary">
          {t('lessons.progress.summary', {
            completeCount: juzProgress.filter(isJuzComplete).length,
          })}
        </AppText>
      </Row>
      <Grid columnCount={JUZ_PER_ROW} gap={4}>
        {juzProgress.map(juz => (
          <JuzCell key={juz.number} juz={juz} />
        ))}
      </Grid>
    </Card>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    cell: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: 8,
      backgroundColor: colors.muted,
    },
    fill: { position: 'absolute', start: 0, end: 0, bottom: 0, backgroundColor: colors.primary },
    partialFill: { minHeight: 5, opacity: 0.35 },
  });
}
