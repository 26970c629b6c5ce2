import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
import { useIsWide } from '../../hooks/useIsWide';
import { IS_NATIVE_DRIVER_AVAILABLE } from '../animations/AnimatedPressable';
import { Card } from '../common/Card';
import { RowGroup } from '../common/RowGroup';
import { Column, Row } from '../layout/Flex';

export function PlaceholderBlock({
  width,
  height,
}: {
  width?: DimensionValue;
  height: number;
}): ReactNode {
  return (
    <View
      style={{
        width,
        height,
        borderRadius: RADII.tile,
        backgroundColor: useAppTheme().colors.border,
      }}
    />
  );
}

/** Varies with `index`, from 45% to 79%. */
function getTextWidth(index: number): DimensionValue {
  return `${45 + ((index * 17 + 20) % 35)}%`;
}

function PlaceholderRow({ index }: { index: number }): ReactNode {
  return (
    <Row gap={12}>
      <PlaceholderBlock width={40} height={40} />
      <Column isExpanded gap={8}>
        <PlaceholderBlock width={getTextWidth(index)} height={14} />
        <PlaceholderBlock width="90%" height={12} />
      </Column>
    </Row>
  );
}

function PlaceholderTableRow({ index }: { index: number }): ReactNode {
  return (
    <Row gap={16} style={{ height: 56, paddingHorizontal: 18 }}>
      {[2, 1, 1, 1, 1].map((flex, columnIndex) => (
        <View key={columnIndex} style={{ flex }}>
          <PlaceholderBlock width={getTextWidth(index + columnIndex)} height={14} />
        </View>
      ))}
    </Row>
  );
}

const DEFAULT_COUNTS = { rows: 6, table: 8, cards: 3, fields: 3 };

interface PlaceholderShapeProps {
  /** Like a DataTable, `table` is rows on a phone. */
  shape: keyof typeof DEFAULT_COUNTS;
  count: number;
}

function PlaceholderShape({ shape, count }: PlaceholderShapeProps): ReactNode {
  const isWide = useIsWide();
  const indexes = Array.from({ length: count }, (_, index) => index);
  if (shape === 'table' && isWide) {
    return (
      <RowGroup>
        {indexes.map(index => (
          <PlaceholderTableRow key={index} index={index} />
        ))}
      </RowGroup>
    );
  }
  if (shape === 'rows' || shape === 'table') {
    return (
      <RowGroup>
        {indexes.map(index => (
          <View key={index} style={{ padding: 14 }}>
            <PlaceholderRow index={index} />
          </View>
        ))}
      </RowGroup>
    );
  }
  if (shape === 'fields') {
    return indexes.map(index => (
      <Column key={index} gap={8}>
        <PlaceholderBlock width={96} height={14} />
        <PlaceholderBlock height={52} />
      </Column>
    ));
  }
  return indexes.map(index => (
    <Card key={index}>
      <PlaceholderRow index={index} />
      <PlaceholderBlock height={64} />
    </Card>
  ));
}

interface PlaceholderLayoutProps extends Partial<PlaceholderShapeProps> {
  /** Adds a large block across the top. */
  hasBanner?: boolean;
  /** When wide, `count` is divided between this many columns. */
  wideColumnCount?: number;
}

function PlaceholderLayout({
  shape = 'rows',
  count = DEFAULT_COUNTS[shape],
  hasBanner = false,
  wideColumnCount = 1,
}: PlaceholderLayoutProps): ReactNode {
  const columnCount = useIsWide() ? wideColumnCount : 1;
  return (
    <>
      {hasBanner && <PlaceholderBlock height={120} />}
      <Row gap={16}>
        {Array.from({ length: columnCount }, (_, index) => (
          <Column key={index} isExpanded>
            <PlaceholderShape shape={shape} count={Math.ceil(count / columnCount)} />
          </Column>
        ))}
      </Row>
    </>
  );
}

interface LoadingPlaceholderProps extends PlaceholderLayoutProps {
  /** PlaceholderBlocks in the content's own shape, in place of the other props. */
  children?: ReactNode;
}

export function LoadingPlaceholder({
  children,
  ...layoutProps
}: LoadingPlaceholderProps): ReactNode {
  const { t } = useTranslation();
  const isReducedMotion = useIsReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fades = [0.5, 1].map(toValue =>
      Animated.timing(opacity, {
        toValue,
        duration: 700,
        useNativeDriver: IS_NATIVE_DRIVER_AVAILABLE,
      }),
    );
    const pulse = Animated.loop(Animated.sequence(fades));
    if (!isReducedMotion) {
      pulse.start();
    }
    return () => pulse.stop();
  }, [isReducedMotion, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      style={{ opacity, gap: 12, flexShrink: 1, overflow: 'hidden' }}
    >
      {children ?? <PlaceholderLayout {...layoutProps} />}
    </Animated.View>
  );
}
