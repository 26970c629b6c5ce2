import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ShortcutTile } from '../../../components/common/ShortcutTile';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { GUTTER } from '../../../constants/theme';
import { useFittingColumnCount } from '../../../hooks/useFittingColumnCount';
import { usePortalGroups } from '../../../navigation/navigationItems';
import type { PortalHomeProps } from '../../portal/PortalHomeLayout';

const MIN_TILE_WIDTH = 90;
const TILE_GAP = 8;

/** The role's whole menu in one scrolling row, which keeps the day's work on the first screen. */
export function ShortcutStrip({ membership }: PortalHomeProps): ReactNode {
  const items = usePortalGroups(membership).flatMap(group => group.items);
  const { width } = useWindowDimensions();
  // Half of a tile at the edge shows that the row scrolls.
  const visibleTileCount = useFittingColumnCount(MIN_TILE_WIDTH, items.length) + 0.5;
  const tileWidth = (width - GUTTER) / visibleTileCount - TILE_GAP;
  return (
    <HorizontalScroll>
      {items.map(({ route, label, icon, tone, destination }) => (
        <View key={route.name} style={{ minWidth: tileWidth, paddingTop: 4 }}>
          <ShortcutTile hasCard={false} label={label} icon={icon} tone={tone} to={destination} />
        </View>
      ))}
    </HorizontalScroll>
  );
}
