import { useIsFocused } from '@react-navigation/native';
import { calculateTurnAngle } from '@riwaq/core';
import { useCallback, useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { Animated, AppState } from 'react-native';
import { useAppServices } from '../../../platform/appServices';
import type { CompassAccess } from '../../../platform/compass';

/** Neither iOS nor a browser reports a missing magnetometer: they send no reading. */
const FIRST_READING_TIMEOUT_MS = 1500;

type SensorStatus = 'starting' | 'accurate' | 'uncalibrated' | 'unavailable';
export type CompassStatus = SensorStatus | Exclude<CompassAccess, 'granted'>;

interface CompassState {
  status: CompassStatus;
  /** Degrees from true north, unwrapped: 359 is followed by 360. A change renders nothing. */
  heading: Animated.Value;
  isRunning: boolean;
  requestAccess: () => Promise<void>;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Runs the sensor while the screen is focused and the app is in the foreground. */
export function useCompass(declination: number): CompassState {
  const { compass } = useAppServices();
  const isFocused = useIsFocused();
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const [access, setAccess] = useState<CompassAccess | null>(null);
  const [sensorStatus, setSensorStatus] = useState<SensorStatus>('starting');
  const [heading] = useState(() => new Animated.Value(0));
  const lastHeadingRef = useRef(0);
  const isRunning = access === 'granted' && isFocused && appState !== 'background';

  const requestAccess = useCallback(
    async () => setAccess(await compass.requestAccess()),
    [compass],
  );

  useEffect(() => void requestAccess(), [requestAccess]);

  useEffect(() => {
    if (!isRunning) {
      return;
    }
    const timer = setTimeout(
      () => setSensorStatus(status => (status === 'starting' ? 'unavailable' : status)),
      FIRST_READING_TIMEOUT_MS,
    );
    const unsubscribe = compass.subscribe(({ magneticHeading, needsCalibration }) => {
      lastHeadingRef.current += calculateTurnAngle(
        lastHeadingRef.current,
        magneticHeading + declination,
      );
      heading.setValue(lastHeadingRef.current);
      setSensorStatus(needsCalibration ? 'uncalibrated' : 'accurate');
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [compass, declination, heading, isRunning]);

  const status = access === null || access === 'granted' ? sensorStatus : access;
  return { status, heading, isRunning, requestAccess };
}
