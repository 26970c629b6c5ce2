import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, PanResponder, StyleSheet, View } from 'react-native';
import {
  AnimatedPressable,
  IS_NATIVE_DRIVER_AVAILABLE,
} from '../../components/animations/AnimatedPressable';
import { MIN_TOUCH_SIZE, RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsReducedMotion } from '../../hooks/useIsReducedMotion';

const DETENTS = ['expanded', 'half', 'collapsed'] as const;
export type SheetDetent = (typeof DETENTS)[number];

const MIN_DRAG_DISTANCE = 6;
/** A release settles near where the sheet would be after this long at its current velocity. */
const MOMENTUM_MS = 150;

export interface SheetDetentProps {
  detent: SheetDetent;
  onDetentChange: (detent: SheetDetent) => void;
}

interface ResultsSheetProps extends SheetDetentProps {
  /** Each detent's distance from the top of the parent. */
  offsets: Record<SheetDetent, number>;
  /** Dragging it moves the sheet. */
  header: ReactNode;
  children: ReactNode;
}

function findNearestDetent(offsets: Record<SheetDetent, number>, offset: number): SheetDetent {
  return DETENTS.reduce((nearest, detent) =>
    Math.abs(offsets[detent] - offset) < Math.abs(offsets[nearest] - offset) ? detent : nearest,
  );
}

export function ResultsSheet({
  detent,
  onDetentChange,
  offsets,
  header,
  children,
}: ResultsSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isReducedMotion = useIsReducedMotion();
  const restingOffset = offsets[detent];
  const [translateY] = useState(() => new Animated.Value(restingOffset));
  const [isDragging, setIsDragging] = useState(false);
  // The sheet is as tall as its parent. At rest, padding keeps the end of the list on screen.
  const [paddingBottom, setPaddingBottom] = useState(0);

  useEffect(() => {
    setPaddingBottom(0);
    if (!isDragging) {
      Animated.timing(translateY, {
        toValue: restingOffset,
        duration: isReducedMotion ? 0 : 220,
        useNativeDriver: IS_NATIVE_DRIVER_AVAILABLE,
      }).start(({ finished }) => finished && setPaddingBottom(restingOffset));
    }
  }, [isDragging, isReducedMotion, restingOffset, translateY]);

  const { expanded, half, collapsed } = offsets;
  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) => Math.abs(dy) > MIN_DRAG_DISTANCE,
        onStartShouldSetPanResponder: () => true,
        onPanResponderGrant: () => setIsDragging(true),
        onPanResponderMove: (_event, { dy }) =>
          translateY.setValue(Math.min(collapsed, Math.max(expanded, restingOffset + dy))),
        onPanResponderRelease(_event, { dy, vy }) {
          onDetentChange(
            findNearestDetent({ expanded, half, collapsed }, restingOffset + dy + vy * MOMENTUM_MS),
          );
          setIsDragging(false);
        },
        onPanResponderTerminationRequest: () => false,
        onPanResponderTerminate: () => setIsDragging(false),
      }),
    [expanded, half, collapsed, restingOffset, translateY, onDetentChange],
  );

  return (
    <Animated.View style={[styles.sheet, { paddingBottom, transform: [{ translateY }] }]}>
      <View {...panHandlers} style={styles.header}>
        {header}
        <AnimatedPressable
          aria-label={detent === 'expanded' ? t('finder.showMap') : t('finder.expandList')}
          onPress={() => onDetentChange(detent === 'half' ? 'expanded' : 'half')}
          style={styles.handleButton}
        >
          <View style={styles.handle} />
        </AnimatedPressable>
      </View>
      {children}
    </Animated.View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    sheet: {
      position: 'absolute',
      inset: 0,
      borderTopStartRadius: RADII.sheet,
      borderTopEndRadius: RADII.sheet,
      backgroundColor: colors.surface,
      boxShadow: `0 -4px 18px ${colors.backdrop}1F`,
    },
    header: { paddingTop: 12 },
    handleButton: {
      position: 'absolute',
      top: 0,
      alignSelf: 'center',
      alignItems: 'center',
      width: 56,
      height: MIN_TOUCH_SIZE,
      paddingTop: 8,
    },
    handle: { width: 40, height: 4, borderRadius: RADII.pill, backgroundColor: colors.border },
  });
}
