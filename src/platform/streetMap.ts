import type { Coordinates } from '@riwaq/core';
import type { IconName } from '../constants/icons';

export interface MapMarker extends Coordinates {
  id: string;
  icon: IconName;
  /** A few characters beside the icon, such as a time. */
  label?: string;
  accessibilityLabel: string;
  isSelected: boolean;
}

/** The heights that other content covers. */
export interface MapInsets {
  top: number;
  bottom: number;
}

/** A map fills its parent, and frames `radiusKm` around `center` whenever either changes. */
export interface MapProps {
  center: Coordinates;
  radiusKm: number;
  insets: MapInsets;
  /** In descending priority: where pins overlap, the earlier one stays readable. */
  markers: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  onPress?: (coordinates: Coordinates) => void;
}

export interface StreetMapProps extends MapProps {
  /** Called once the first tiles are drawn. */
  onLoad: () => void;
  onError: () => void;
}
