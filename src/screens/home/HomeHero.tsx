import type { SkyPeriod } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { CurrentUserAvatar } from '../../components/common/CurrentUserAvatar';
import { Column, Row } from '../../components/layout/Flex';
import { MIN_TOUCH_SIZE, RADII, WIDE_GUTTER } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useIsWide } from '../../hooks/useIsWide';

interface HomeHeroProps {
  skyPeriod: SkyPeriod;
  heading: ReactNode;
  children?: ReactNode;
}

export function HomeHero({ skyPeriod, heading, children }: HomeHeroProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isCompact = useIsCompact();

  return (
    <Column
      gap={isWide ? 12 : 20}
      style={
        isWide
          ? [styles.wideHero, { marginTop: insets.top + 28, borderColor: colors.border }]
          : [styles.hero, isCompact && styles.compactHero, { paddingTop: insets.top + 20 }]
      }
    >
      <SkyBackground period={skyPeriod} maxSkylineScale={isWide ? 1.8 : 1} />
      <Row align="flex-start">
        <Column isExpanded gap={4} align="flex-start">
          {heading}
        </Column>
        {!isWide && (
          <AnimatedPressable
            aria-label={t('navigation.account')}
            to={{ screen: 'Account' }}
            style={styles.accountLink}
          >
            <CurrentUserAvatar isOnSky size={MIN_TOUCH_SIZE} />
          </AnimatedPressable>
        )}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 260, paddingHorizontal: 20, paddingBottom: 112 },
  // The text reaches across to the sun and the minarets, so it must end above them.
  compactHero: { paddingBottom: 140 },
  wideHero: {
    minHeight: 290,
    marginHorizontal: WIDE_GUTTER,
    paddingHorizontal: 32,
    paddingTop: 24,
    paddingBottom: 100,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  accountLink: { borderRadius: RADII.pill },
});
