import { isHeadingInaccurate, isMagneticInterference } from '@riwaq/core';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import type { Compass, InterferenceMonitorProps } from '../compass';

const MIN_HEADING_CHANGE_DEGREES = 1;
const FIELD_SAMPLE_INTERVAL_MS = 500;

function FieldStrengthMonitor({ onChange }: InterferenceMonitorProps): null {
  const { sensor } = useAnimatedSensor(SensorType.MAGNETIC_FIELD, {
    interval: FIELD_SAMPLE_INTERVAL_MS,
  });

  useEffect(() => {
    const timer = setInterval(() => {
      const { x, y, z } = sensor.get();
      const fieldMicroteslas = Math.hypot(x, y, z);
      // The vector is zero until the sensor's first sample.
      onChange(fieldMicroteslas > 0 && isMagneticInterference(fieldMicroteslas));
    }, FIELD_SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sensor, onChange]);

  return null;
}

export const nativeCompass: Compass = {
  requestAccess: async () => 'granted',
  subscribe(listener) {
    CompassHeading.start(
      MIN_HEADING_CHANGE_DEGREES,
      ({ heading, accuracy }: { heading: number; accuracy: number }) =>
        listener({ magneticHeading: heading, needsCalibration: isHeadingInaccurate(accuracy) }),
    ).catch(console.error);
    return () => void CompassHeading.stop().catch(console.error);
  },
  // On Android, react-native-compass-heading reports a constant accuracy of 1.
  InterferenceMonitor: Platform.OS === 'android' ? FieldStrengthMonitor : null,
};
