import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AnimatedPressable } from '../components/animations/AnimatedPressable';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { RADII, type AppTheme } from '../constants/theme';
import { useStyles } from '../hooks/useAppTheme';
import { getCurrentPageProps } from './getCurrentPageProps';
import { NavigationBadge } from './NavigationBadge';
import { useTabItems } from './navigationItems';

export function TabBar({ activeTabName }: { activeTabName: string | undefined }): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {useTabItems().map(({ route, label, icon, activeIcon = icon, destination }) => {
        const isActive = route.name === activeTabName;
        const color = isActive ? 'primary' : 'secondary';
        return (
          <AnimatedPressable
            key={route.name}
            to={destination}
            {...getCurrentPageProps(isActive)}
            style={styles.tab}
          >
            <View style={[styles.indicator, isActive && styles.activeIndicator]}>
              <Icon name={isActive ? activeIcon : icon} size={23} color={color} />
            </View>
            <AppText
              variant="label"
              weight={isActive ? 'bold' : 'semibold'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.1}
              style={styles.label}
            >
              {label}
            </AppText>
            {route.useBadgeCount && (
              <NavigationBadge useCount={route.useBadgeCount} style={styles.badge} />
            )}
          </AnimatedPressable>
        );
      })}
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8, outlineOffset: -3 },
    indicator: {
      width: 48,
      height: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.control,
      overflow: 'hidden',
    },
    activeIndicator: { backgroundColor: colors.primaryTint },
    label: { fontSize: 11 },
    badge: { position: 'absolute', top: 3, start: '55%' },
  });
}
