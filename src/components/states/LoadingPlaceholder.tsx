import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';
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
        backgroundColor: useAppTheme().colors.muted,
      }}
    />
  );
}

function PlaceholderRow({ index }: { index: number }): ReactNode {
  return (
    <Row gap={12}>
      <PlaceholderBlock width={40} height={40} />
      <Column isExpanded gap={8}>
        <PlaceholderBlock width={`${45 + ((index * 17 + 20) % 35)}%`} height={14} />
        <PlaceholderBlock width="90%" height={12} />
      </Column>
    </Row>
  );
}

interface LoadingPlaceholderProps {
  /** `banner` is a large block above rows. */
  shape?: 'rows' | 'cards' | 'fields' | 'banner';
  count?: number;
  /** PlaceholderBlocks in the content's own shape, in place of `shape`. */
  children?: ReactNode;
}

function PlaceholderShape({
  shape = 'rows',
  count = shape === 'rows' ? 6 : 3,
}: LoadingPlaceholderProps): ReactNode {
  const indexes = Array.from({ length: count }, (_, index) => index);
  if (shape === 'rows') {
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
  if (shape === 'banner') {
    return (
      <>
        <PlaceholderBlock height={136} />
        <PlaceholderShape />
      </>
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

export function LoadingPlaceholder({
  children,
  ...shapeProps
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
      {children ?? <PlaceholderShape {...shapeProps} />}
    </Animated.View>
  );
}
