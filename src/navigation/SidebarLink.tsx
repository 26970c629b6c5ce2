import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../components/animations/AnimatedPressable';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { MIN_TOUCH_SIZE, RADII, type AppTheme } from '../constants/theme';
import { useStyles } from '../hooks/useAppTheme';
import { getCurrentPageProps } from './getCurrentPageProps';
import { NavigationBadge } from './NavigationBadge';
import type { NavigationItem } from './navigationItems';
import { ActiveLinkRefContext } from './SidebarScrollView';
import { useSidebarDestination } from './useSidebarDestination';

export function SidebarLink({
  item,
  isActive,
}: {
  item: NavigationItem;
  isActive: boolean;
}): ReactNode {
  const styles = useStyles(createStyles);
  const activeLinkRef = useContext(ActiveLinkRefContext);
  const { route, label, icon, activeIcon = icon } = item;
  const destination = useSidebarDestination(item.destination);
  const color = isActive ? 'primary' : 'text';
  return (
    <View ref={isActive ? activeLinkRef : undefined} collapsable={false}>
      <AnimatedPressable
        to={destination}
        {...getCurrentPageProps(isActive)}
        pressedScale={0.98}
        style={[styles.link, isActive && styles.activeLink]}
      >
        <Icon name={isActive ? activeIcon : icon} size={20} color={color} />
        <AppText weight="semibold" color={color} style={styles.label}>
          {label}
        </AppText>
        {route.useBadgeCount && <NavigationBadge useCount={route.useBadgeCount} />}
      </AnimatedPressable>
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 12,
      borderRadius: RADII.tile,
      backgroundColor: colors.surface,
      outlineOffset: -2,
    },
    activeLink: { backgroundColor: colors.primaryTint },
    label: { flex: 1, fontSize: 14 },
  });
}
