import { getTextDirection } from '@riwaq/core';
import { useLayoutEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import type { DeviceLocale, LanguageRootProps } from '../deviceLocale';

function LanguageRoot({ language, children }: LanguageRootProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const direction = getTextDirection(language);

  // Dialogs, scrollbars and focus rings are outside the React Native tree.
  useLayoutEffect(() => {
    const { style } = Object.assign(document.documentElement, { lang: language, dir: direction });
    style.colorScheme = isDark ? 'dark' : 'light';
    style.background = colors.background;
    style.setProperty('--focus-color', colors.primary);
  }, [language, direction, colors, isDark]);

  // react-native-web resolves start and end styles from `dir`, which React Native's types omit.
  return (
    <View style={{ flex: 1 }} {...{ dir: direction }}>
      {children}
    </View>
  );
}

export const webLocale: DeviceLocale = {
  getLanguageTag: () => navigator.language,
  getTimeFormat: () =>
    new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
      ? '12h'
      : '24h',
  LanguageRoot,
};
