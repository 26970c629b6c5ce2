import type { FinderResult } from '@riwaq/core';
import type { ReactNode } from 'react';
import { AreaMap } from '../../components/map/AreaMap';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import { useFormatters } from '../../hooks/useFormatters';
import type { MapMarker, MapProps } from '../../platform/streetMap';
import { joinDetails } from '../../utils/joinDetails';

/** A phone's map slows down with many custom markers. */
const MAX_MARKER_COUNT = 90;
const FRAMING_RADII_KM = [10, 50, 100, 250, 500, 1000, 2500];
const MAX_FRAMING_RADIUS_KM = 5000;

interface ResultsMapProps extends Pick<MapProps, 'center' | 'insets' | 'onMarkerPress'> {
  /** Undefined frames the nearest result. */
  radiusKm: number | undefined;
  results: FinderResult[];
  selectedResult: FinderResult | undefined;
}

function getFramingRadiusKm(distanceKm = 0): number {
  return FRAMING_RADII_KM.find(radiusKm => radiusKm >= distanceKm * 1.5) ?? MAX_FRAMING_RADIUS_KM;
}

export function ResultsMap({
  radiusKm,
  results,
  selectedResult,
  ...mapProps
}: ResultsMapProps): ReactNode {
  const { formatTime } = useFormatters();

  function createMarker({
    id,
    type,
    name,
    latitude,
    longitude,
    upcomingPrayer,
  }: FinderResult): MapMarker {
    const label = upcomingPrayer ? formatTime(upcomingPrayer.time) : undefined;
    return {
      id,
      latitude,
      longitude,
      label,
      icon: ORGANIZATION_ICONS[type],
      accessibilityLabel: joinDetails(name, label),
      isSelected: id === selectedResult?.id,
    };
  }

  return (
    <AreaMap
      {...mapProps}
      radiusKm={radiusKm ?? getFramingRadiusKm(results[0]?.distanceKm)}
      markers={results.slice(0, MAX_MARKER_COUNT).map(createMarker)}
    />
  );
}
