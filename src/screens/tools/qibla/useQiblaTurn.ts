import { calculateTurnAngle, isQiblaAligned } from '@riwaq/core';
import { useEffect, useState } from 'react';
import type { Animated } from 'react-native';

export interface DirectionProps {
  /** The direction of the qibla, in degrees from true north. */
  bearing: number;
  /** The direction of the device, in degrees from true north. */
  heading: Animated.Value;
}

interface QiblaTurn {
  /** Whole degrees, positive to the right. Null until `heading` is first set. */
  angle: number | null;
  isAligned: boolean;
}

/** Re-renders its caller for each degree turned, so call it only in a small component. */
export function useQiblaTurn({ bearing, heading }: DirectionProps): QiblaTurn {
  const [currentHeading, setCurrentHeading] = useState<number | null>(null);
  const [wasAligned, setWasAligned] = useState(false);

  useEffect(() => {
    const listenerId = heading.addListener(({ value }) => setCurrentHeading(Math.round(value)));
    return () => heading.removeListener(listenerId);
  }, [heading]);

  const angle =
    currentHeading === null ? null : calculateTurnAngle(currentHeading, Math.round(bearing));
  const isAligned = angle !== null && isQiblaAligned(angle, wasAligned);
  if (isAligned !== wasAligned) {
    setWasAligned(isAligned);
  }
  return { angle, isAligned };
}
