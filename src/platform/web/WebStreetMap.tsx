/// <reference types="google.maps" />
import { listCardinalPoints, type Coordinates } from '@riwaq/core';
import { AdvancedMarker, APIProvider, Map as GoogleMap, useMap } from '@vis.gl/react-google-maps';
import { useEffect, type ReactNode } from 'react';
import { CenterDot } from '../../components/map/CenterDot';
import { MapPin } from '../../components/map/MapPin';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { StreetMapProps } from '../streetMap';

declare global {
  interface Window {
    /** The Maps JavaScript API calls it when it refuses the key. */
    gm_authFailure?: () => void;
  }
}

/** Advanced markers need a map ID. Google provides this one for trying them out. */
const DEFAULT_MAP_ID = 'DEMO_MAP_ID';

function toLatLng({ latitude, longitude }: Coordinates): google.maps.LatLngLiteral {
  return { lat: latitude, lng: longitude };
}

function CameraController({
  center: { latitude, longitude },
  radiusKm,
  insets: { top, bottom },
}: Pick<StreetMapProps, 'center' | 'radiusKm' | 'insets'>): ReactNode {
  const map = useMap();
  useEffect(() => {
    if (map) {
      const bounds = new google.maps.LatLngBounds();
      for (const point of listCardinalPoints({ latitude, longitude }, radiusKm)) {
        bounds.extend(toLatLng(point));
      }
      map.fitBounds(bounds, { top, bottom, left: 0, right: 0 });
    }
  }, [map, latitude, longitude, radiusKm, top, bottom]);
  return null;
}

export function WebStreetMap({
  markers,
  onMarkerPress,
  onPress,
  onLoad,
  onError,
  ...cameraProps
}: StreetMapProps): ReactNode {
  const { isDark } = useAppTheme();

  useEffect(() => {
    window.gm_authFailure = onError;
  }, [onError]);

  return (
    <APIProvider apiKey={import.meta.env.GOOGLE_MAPS_WEB_KEY} onError={onError}>
      <GoogleMap
        mapId={import.meta.env.GOOGLE_MAPS_WEB_MAP_ID || DEFAULT_MAP_ID}
        style={{ position: 'absolute', inset: 0 }}
        defaultCenter={toLatLng(cameraProps.center)}
        defaultZoom={12}
        colorScheme={isDark ? 'DARK' : 'LIGHT'}
        gestureHandling="greedy"
        clickableIcons={false}
        disableDefaultUI
        onTilesLoaded={onLoad}
        onClick={({ detail: { latLng } }) =>
          latLng && onPress?.({ latitude: latLng.lat, longitude: latLng.lng })
        }
      >
        <CameraController {...cameraProps} />
        <AdvancedMarker position={toLatLng(cameraProps.center)} anchorTop="-50%" zIndex={0}>
          <CenterDot />
        </AdvancedMarker>
        {markers.map((marker, index) => (
          <AdvancedMarker
            key={marker.id}
            title={marker.accessibilityLabel}
            position={toLatLng(marker)}
            anchorTop="-50%"
            zIndex={markers.length + (marker.isSelected ? 1 : -index)}
            onClick={onMarkerPress && (() => onMarkerPress(marker.id))}
          >
            <MapPin marker={marker} />
          </AdvancedMarker>
        ))}
      </GoogleMap>
    </APIProvider>
  );
}
