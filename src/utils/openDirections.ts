import type { Coordinates } from '@riwaq/core';
import { Linking, Platform } from 'react-native';

/** Opens the device's maps app, or its website. The link holds no starting position. */
export async function openDirections({ latitude, longitude }: Coordinates): Promise<void> {
  const destination = `${latitude},${longitude}`;
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  );
}
