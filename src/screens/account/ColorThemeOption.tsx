import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { SupporterMark } from '../../components/common/SupporterMark';
import { Column } from '../../components/layout/Flex';
import {
  DEFAULT_COLOR_THEME,
  getThemeColors,
  type ColorThemeName,
} from '../../constants/colorThemes';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useColorThemeName } from '../../hooks/useColorThemeName';
import { useIsPremium } from '../../hooks/useIsPremium';
import { settingsChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/storeHooks';

/** A miniature screen in the colours of `themeName`. */
function ThemePreview({ themeName }: { themeName: ColorThemeName }): ReactNode {
  const colors = getThemeColors(themeName, useAppTheme().isDark);
  return (
    <Column gap={4} style={[styles.preview, { backgroundColor: colors.primaryTint }]}>
      <Column
        align="center"
        justify="flex-end"
        style={[styles.previewHero, { backgroundColor: colors.brandGradientEnd }]}
      >
        <Icon name="mosque" size={24} color="onSky" />
      </Column>
      <View style={[styles.previewBar, { backgroundColor: colors.surface }]} />
      <View style={[styles.previewBar, { width: '60%', backgroundColor: colors.primary }]} />
    </Column>
  );
}

/** A radio button, or a link to Premium when the user cannot choose `themeName`. */
export function ColorThemeOption({ themeName }: { themeName: ColorThemeName }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const dispatch = useAppDispatch();
  const isSelected = useColorThemeName() === themeName;
  const isLocked = !useIsPremium() && themeName !== DEFAULT_COLOR_THEME;
  const name = t(`account.appearance.themes.${themeName}`);

  const content = (
    <Column gap={4}>
      <View style={[styles.frame, { borderColor: isSelected ? colors.primary : colors.surface }]}>
        <ThemePreview themeName={themeName} />
        {isLocked && <SupporterMark size={20} style={styles.mark} />}
      </View>
      <AppText
        variant="label"
        align="center"
        maxFontSizeMultiplier={1.2}
        color={isSelected ? 'primary' : 'secondary'}
      >
        {name}
      </AppText>
    </Column>
  );

  return isLocked ? (
    <AnimatedPressable
      aria-label={t('account.appearance.lockedTheme', { name })}
      to={{ screen: 'Premium' }}
    >
      {content}
    </AnimatedPressable>
  ) : (
    <AnimatedPressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => dispatch(settingsChanged({ colorTheme: themeName }))}
    >
      {content}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 2, borderWidth: 2, borderRadius: RADII.card },
  preview: { padding: 7, borderRadius: RADII.tile },
  previewHero: { height: 34, borderRadius: 7, overflow: 'hidden' },
  previewBar: { height: 10, borderRadius: 5 },
  mark: { position: 'absolute', bottom: 0, end: 0 },
});
