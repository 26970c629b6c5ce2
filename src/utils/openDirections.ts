import { buildDirectionsUrl, type Coordinates } from '@riwaq/core';
import { Linking, Platform } from 'react-native';

/** Opens the device's maps app, or its website. The link holds no starting position. */
export async function openDirections({ latitude, longitude }: Coordinates): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${latitude},${longitude}`
      : buildDirectionsUrl({ latitude, longitude }),
  );
}
