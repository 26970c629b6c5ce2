import { getTextDirection } from '@riwaq/core';
import { View } from 'react-native';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { DeviceLocale } from '../deviceLocale';

export const nativeLocale: DeviceLocale = {
  getLanguageTag: () => getLocales()[0]?.languageTag ?? 'en',
  getTimeFormat: () => (uses24HourClock() ? '24h' : '12h'),
  // Unlike I18nManager.forceRTL, the direction style needs no restart.
  LanguageRoot: ({ language, children }) => (
    <View style={{ flex: 1, direction: getTextDirection(language) }}>{children}</View>
  ),
};
