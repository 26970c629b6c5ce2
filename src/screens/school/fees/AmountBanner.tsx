import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Icon } from '../../../components/common/Icon';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';
import { useIsWide } from '../../../hooks/useIsWide';

interface BannerFigure {
  label: string;
  amountText: string;
  onPress?: () => void;
}

interface AmountBannerProps extends Omit<BannerFigure, 'onPress'> {
  /** Beside the main amount: a StatusLabel. */
  badge?: ReactNode;
  figures: BannerFigure[];
}

function FigureTile({ label, amountText, onPress }: BannerFigure): ReactNode {
  const styles = useStyles(createStyles);
  const texts = (
    <Column gap={0} style={styles.figureTexts}>
      <AppText variant="caption" color="onSky">
        {label}
      </AppText>
      <AppText isNumeric variant="heading" color="onSky">
        {amountText}
      </AppText>
    </Column>
  );
  if (!onPress) {
    return <View style={styles.figure}>{texts}</View>;
  }
  return (
    <AnimatedPressable onPress={onPress} style={styles.figure}>
      {texts}
      <Icon name="chevron-right" color="onSky" />
    </AnimatedPressable>
  );
}

/** One large amount, with the figures that explain it. */
export function AmountBanner({ label, amountText, badge, figures }: AmountBannerProps): ReactNode {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  return (
    <Card
      accessibilityLabel={label}
      padding={isWide ? 20 : 16}
      style={[styles.card, isWide && styles.wideCard]}
    >
      <BrandGradient />
      <Column gap={0} isExpanded={isWide}>
        <AppText weight="semibold" color="onSky">
          {label}
        </AppText>
        <Row isWrapping gap={12}>
          <AppText isNumeric variant="display" color="onSky" style={styles.amount}>
            {amountText}
          </AppText>
          {badge}
        </Row>
      </Column>
      {figures.length > 0 && (
        <Row isWrapping align="stretch" isExpanded={isWide}>
          {figures.map((figure, index) => (
            <FigureTile key={index} {...figure} />
          ))}
        </Row>
      )}
    </Card>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    card: { borderWidth: 0 },
    wideCard: { flexDirection: 'row', alignItems: 'center' },
    amount: { fontSize: 38, lineHeight: 48 },
    figure: {
      flexGrow: 1,
      minWidth: '30%',
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingHorizontal: 12,
      paddingVertical: 8,
      borderRadius: RADII.tile,
      borderWidth: 1,
      borderColor: colors.onSkyTint,
    },
    figureTexts: { flexShrink: 1 },
  });
}
