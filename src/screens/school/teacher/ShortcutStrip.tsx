import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ShortcutTile } from '../../../components/common/ShortcutTile';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { usePortalGroups } from '../../../navigation/navigationItems';
import type { PortalHomeProps } from '../../portal/PortalHomeLayout';

/** The role's whole menu in one scrolling row, which keeps the day's work on the first screen. */
export function ShortcutStrip({ membership }: PortalHomeProps): ReactNode {
  const items = usePortalGroups(membership).flatMap(group => group.items);
  return (
    <HorizontalScroll>
      {items.map(({ route, label, icon, tone, destination }) => (
        <View key={route.name} style={{ minWidth: 72, paddingTop: 4 }}>
          <ShortcutTile hasCard={false} label={label} icon={icon} tone={tone} to={destination} />
        </View>
      ))}
    </HorizontalScroll>
  );
}
