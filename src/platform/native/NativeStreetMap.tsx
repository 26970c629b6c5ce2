import { listCardinalPoints } from '@riwaq/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { CenterDot } from '../../components/map/CenterDot';
import { MapPin } from '../../components/map/MapPin';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { StreetMapProps } from '../streetMap';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** The SDK reports no errors. After a refused key or without a network, `onLoad` is never called. */
export function NativeStreetMap({
  center: { latitude, longitude },
  radiusKm,
  insets,
  markers,
  onMarkerPress,
  onPress,
  onLoad,
}: StreetMapProps): ReactNode {
  const { isDark } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      mapRef.current?.fitToCoordinates(listCardinalPoints({ latitude, longitude }, radiusKm));
    }
  }, [isReady, latitude, longitude, radiusKm]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={{ center: { latitude, longitude }, zoom: 12, heading: 0, pitch: 0 }}
      mapPadding={isReady ? { ...insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onLoad}
      onPoiClick={({ nativeEvent }) => onPress?.(nativeEvent.coordinate)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          onPress?.(nativeEvent.coordinate);
        }
      }}
    >
      <Marker coordinate={{ latitude, longitude }} anchor={CENTER_ANCHOR}>
        <CenterDot />
      </Marker>
      {markers.map((marker, index) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.accessibilityLabel}
          coordinate={{ latitude: marker.latitude, longitude: marker.longitude }}
          anchor={CENTER_ANCHOR}
          zIndex={markers.length + (marker.isSelected ? 1 : -index)}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <MapPin marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}
