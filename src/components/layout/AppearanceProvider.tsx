import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { createTheme } from '../../constants/theme';
import { AppThemeContext } from '../../hooks/useAppTheme';
import { useColorThemeName } from '../../hooks/useColorThemeName';
import { ReducedMotionContext, useSystemReducedMotion } from '../../hooks/useIsReducedMotion';
import { toSupportedLanguage, useLanguage } from '../../hooks/useLanguage';
import { applyLanguage } from '../../i18n/i18n';
import { useAppServices } from '../../platform/appServices';
import { useAppSelector } from '../../store/storeHooks';

/** Applies the theme, language and motion settings. */
export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { locale } = useAppServices();
  const settings = useAppSelector(state => state.settings);
  const systemColorScheme = useColorScheme();
  const isReducedMotion = useSystemReducedMotion();
  const language = useLanguage();
  const colorThemeName = useColorThemeName();
  const [hasLoadedLanguage, setHasLoadedLanguage] = useState(false);

  const preferredLanguage =
    settings.language === 'system'
      ? toSupportedLanguage(locale.getLanguageTag())
      : settings.language;
  const isDark =
    (settings.colorScheme === 'system' ? systemColorScheme : settings.colorScheme) === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, language, colorThemeName),
    [isDark, language, colorThemeName],
  );

  useEffect(() => {
    applyLanguage(preferredLanguage)
      .catch(console.error)
      .finally(() => setHasLoadedLanguage(true));
  }, [preferredLanguage]);

  // A phone's date pickers and share sheet then match the chosen theme.
  useEffect(() => {
    if (Platform.OS !== 'web') {
      Appearance.setColorScheme(
        settings.colorScheme === 'system' ? 'unspecified' : settings.colorScheme,
      );
    }
  }, [settings.colorScheme]);

  return (
    <AppThemeContext value={theme}>
      <ReducedMotionContext value={isReducedMotion}>
        <locale.LanguageRoot language={language}>
          {hasLoadedLanguage && children}
        </locale.LanguageRoot>
      </ReducedMotionContext>
    </AppThemeContext>
  );
}
