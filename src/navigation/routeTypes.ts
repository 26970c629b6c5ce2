import type { RouteProp } from '@react-navigation/native';
import type { Role } from '@riwaq/core';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import type { IconName } from '../constants/icons';
import type { Tone } from '../constants/theme';
import type { AppRouteParams } from './routes';

export const TAB_NAMES = ['Home', 'Mosques', 'Events', 'Messages', 'Tools', 'Portal'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export function isTabName(routeName: string): routeName is TabName {
  return TAB_NAMES.some(tabName => tabName === routeName);
}

export type RouteName = keyof AppRouteParams;

export type Destination = {
  [Name in RouteName]: undefined extends AppRouteParams[Name]
    ? { screen: Name; params?: AppRouteParams[Name] }
    : { screen: Name; params: AppRouteParams[Name] };
}[RouteName] & {
  /** Removes the current screen instead of covering it. */
  isReplacing?: boolean;
};

export interface RouteScreenProps<Name extends RouteName> {
  route: RouteProp<AppRouteParams, Name>;
}

export type OrganizationParams = { organizationId: string };

export const PORTAL_MENU_GROUPS = ['teaching', 'office', 'community', 'publicPage'] as const;
type PortalMenuGroup = (typeof PORTAL_MENU_GROUPS)[number];

export interface PortalMenuEntry {
  icon: IconName;
  tone: Tone;
  /** Its heading in a long menu. Defaults to `teaching`. */
  group?: PortalMenuGroup;
  /** Entries are listed in ascending order. */
  order: number;
  /** Narrows the route's `access` roles, for the menu only. */
  roles?: readonly Role[];
}

export interface RouteDefinition<Props = never> {
  /** The URL pattern. Parameters are strings; those not in the pattern go in the query. */
  path: string;
  titleKey: ParseKeys;
  /** Roles are checked in the route's `organizationId`. The server checks again. */
  access: 'public' | 'signedIn' | 'operator' | readonly Role[];
  /** The tab that the route belongs to: highlighted in the sidebar, and where Back falls back to. */
  tab: TabName | null;
  isSidebarHidden?: boolean;
  /** Lists the route in the portal's sidebar and shortcuts. It takes OrganizationParams. */
  portalMenu?: PortalMenuEntry;
  /** For a tab: a hook that returns the number in its badge. */
  useBadgeCount?: () => number;
  /** The route that is usually opened next, whose code loads with this one's. */
  preloadedRouteName?: RouteName;
  loadScreen: () => Promise<(props: Props) => ReactNode>;
}

export type RouteTable<Params> = {
  [Name in keyof Params & RouteName]: RouteDefinition<RouteScreenProps<Name>>;
};
