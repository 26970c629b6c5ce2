import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { isTabName } from '../../navigation/routeTypes';

/** Sets an option of the native stack, because React Native's StatusBar has no effect on iOS 27. */
export function useStatusBarStyle(statusBarStyle: 'light' | 'dark'): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isTab = isTabName(useRoute().name);

  useEffect(() => {
    if (isFocused) {
      // All tabs share one screen of the stack.
      const stackNavigation = isTab ? navigation.getParent() : navigation;
      stackNavigation?.setOptions({ statusBarStyle });
    }
  }, [navigation, isFocused, isTab, statusBarStyle]);
}
