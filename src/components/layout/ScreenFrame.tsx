import { useNavigation, useRoute } from '@react-navigation/native';
import { useContext, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { AppTheme } from '../../constants/theme';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { useIsWide } from '../../hooks/useIsWide';
import { isTabName } from '../../navigation/routeTypes';
import { OverlayStateContext } from '../overlays/overlayState';
import { Column, Row } from './Flex';
import { ScrollEndPaddingContext } from './ScrollArea';
import { StatusBarScrim } from './StatusBarScrim';
import { useGutterStyle } from './useGutterStyle';
import { useStatusBarStyle } from './useStatusBarStyle';

export interface ScreenFrameProps {
  /** Also the browser tab's title. */
  title: string;
  /** Buttons that stay in reach above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Limits a form or an article to a readable width. */
  isNarrow?: boolean;
  hasDarkHeader?: boolean;
  children: ReactNode;
}

/** A screen without header or gutters, for full-bleed designs. Most screens use Screen. */
export function ScreenFrame({
  title,
  footer,
  isNarrow = false,
  hasDarkHeader = false,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles(createStyles);
  const { isDark } = useAppTheme();
  const navigation = useNavigation();
  const isWide = useIsWide();
  const gutterStyle = useGutterStyle(isNarrow);
  const insets = useSafeAreaInsets();
  // The screen behind a sheet does not move for the sheet's keyboard.
  const hasOpenSheet = useContext(OverlayStateContext)?.hasOpenSheet;
  const hasTabBar = isTabName(useRoute().name) && !isWide;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // In landscape, the camera cutout or the navigation bar is at one side.
  const cutoutInset = Math.max(insets.left, insets.right);

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  useStatusBarStyle(isDark || (hasDarkHeader && !isWide) ? 'light' : 'dark');

  return (
    <KeyboardAvoidingView
      behavior={hasOpenSheet ? undefined : 'padding'}
      style={[styles.screen, { paddingHorizontal: cutoutInset }]}
    >
      <ScrollEndPaddingContext value={24 + (footer ? 0 : bottomInset)}>
        <Column isExpanded gap={0}>
          <StatusBarScrim isEnabled={hasDarkHeader && !isWide}>{children}</StatusBarScrim>
        </Column>
      </ScrollEndPaddingContext>
      {footer ? (
        <Column style={[styles.footer, { paddingBottom: Math.max(12, bottomInset) }]}>
          <Column align={isWide ? 'flex-start' : 'stretch'} style={gutterStyle}>
            <Row gap={12} isWrapping style={isWide && styles.wideButtons}>
              {footer}
            </Row>
          </Column>
        </Column>
      ) : null}
    </KeyboardAvoidingView>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    footer: {
      paddingTop: 12,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    wideButtons: { minWidth: 280 },
  });
}
