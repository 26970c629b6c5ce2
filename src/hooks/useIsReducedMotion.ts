import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(true);

export function useIsReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Called once, for the provider of ReducedMotionContext. */
export function useSystemReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);
  return isReducedMotion;
}
