import { DEFAULT_COLOR_THEME, type ColorThemeName } from '../constants/colorThemes';
import { useAppSelector } from '../store/storeHooks';
import { useIsPremium } from './useIsPremium';

/** The default without Premium. The stored choice is kept, and applies again after a renewal. */
export function useColorThemeName(): ColorThemeName {
  const chosenName = useAppSelector(state => state.settings.colorTheme);
  return useIsPremium() ? chosenName : DEFAULT_COLOR_THEME;
}
