import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to `goBack` while the screen is focused, unless it is undefined. */
export function useAndroidBack(goBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    goBack?.();
    return goBack !== undefined;
  });

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isFocused]);
}
