import type { Membership } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../constants/icons';
import type { Tone } from '../constants/theme';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { STACK_ROUTES, TAB_ROUTES, type NamedRoute } from './routeRegistry';
import {
  PORTAL_MENU_GROUPS,
  type Destination,
  type PortalMenuEntry,
  type TabName,
} from './routeTypes';

const MAX_UNGROUPED_ITEM_COUNT = 12;

export interface NavigationItem {
  route: NamedRoute;
  label: string;
  icon: IconName;
  activeIcon?: IconName;
  tone?: Tone;
  destination: Destination;
}

interface NavigationGroup {
  /** Undefined when the group is the whole menu. */
  title?: string;
  items: NavigationItem[];
}

const TAB_ICONS: Record<TabName, { icon: IconName; activeIcon: IconName }> = {
  Home: { icon: 'home-outline', activeIcon: 'home' },
  Mosques: { icon: 'mosque-outline', activeIcon: 'mosque' },
  Events: { icon: 'calendar-blank-outline', activeIcon: 'calendar-blank' },
  Messages: { icon: 'email-outline', activeIcon: 'email' },
  Tools: { icon: 'compass-outline', activeIcon: 'compass' },
  Portal: { icon: 'school-outline', activeIcon: 'school' },
};

export function useTabItems(): NavigationItem[] {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const hasRole = user !== undefined && (user.memberships.length > 0 || user.isOperator);
  return TAB_ROUTES.filter(route => hasRole || route.name !== 'Portal').map(route => ({
    ...TAB_ICONS[route.name as TabName],
    route,
    label: t(route.titleKey),
    destination: { screen: route.name } as Destination,
  }));
}

function isInPortalMenu(
  route: NamedRoute,
  membership: Membership,
): route is NamedRoute & { portalMenu: PortalMenuEntry } {
  const roles = route.portalMenu?.roles ?? route.access;
  return (
    route.portalMenu !== undefined && typeof roles !== 'string' && roles.includes(membership.role)
  );
}

export function usePortalItems(membership: Membership): NavigationItem[] {
  const { t } = useTranslation();
  return STACK_ROUTES.filter(route => isInPortalMenu(route, membership))
    .sort((first, second) => first.portalMenu.order - second.portalMenu.order)
    .map(route => ({
      route,
      label: t(route.titleKey),
      icon: route.portalMenu.icon,
      tone: route.portalMenu.tone,
      destination: {
        screen: route.name,
        params: { organizationId: membership.organizationId },
      } as Destination,
    }));
}

export function usePortalGroups(membership: Membership): NavigationGroup[] {
  const { t } = useTranslation();
  const items = usePortalItems(membership);
  if (items.length <= MAX_UNGROUPED_ITEM_COUNT) {
    return [{ items }];
  }
  return PORTAL_MENU_GROUPS.map(group => ({
    title: t(`navigation.groups.${group}`),
    items: items.filter(({ route }) => (route.portalMenu?.group ?? 'teaching') === group),
  })).filter(group => group.items.length > 0);
}
