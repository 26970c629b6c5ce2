import type { ReactNode } from 'react';
import type { PressAction } from '../../../components/animations/AnimatedPressable';
import { BrandGradient } from '../../../components/artwork/BrandGradient';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Column, Row } from '../../../components/layout/Flex';
import { DENSE_MAX_FONT_SCALE } from '../../../constants/theme';

const NO_VALUE = '–';

interface StatisticsBannerProps extends PressAction {
  statistics: { label: string; value: string | number | undefined }[];
  accessibilityLabel?: string;
  /** Shown above the figures. */
  children?: ReactNode;
}

export function StatisticsBanner({
  statistics,
  children,
  ...cardProps
}: StatisticsBannerProps): ReactNode {
  return (
    <Card {...cardProps} padding={children ? 16 : 12} style={{ borderWidth: 0 }}>
      <BrandGradient />
      {children}
      <Row justify="space-around" isWrapping>
        {statistics.map(({ label, value }, index) => (
          <Column key={index} gap={0} align="center">
            <AppText
              variant="subtitle"
              weight="extrabold"
              color="onSky"
              maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
            >
              {value ?? NO_VALUE}
            </AppText>
            <AppText variant="caption" color="onSky" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
