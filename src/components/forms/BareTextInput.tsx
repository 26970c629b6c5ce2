import type { ReactNode, Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
} from 'react-native';
import type { AppTheme } from '../../constants/theme';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';

/** A TextInput in the theme's font and colours, for use inside an InputFrame. */
export function BareTextInput({
  style,
  selectTextOnFocus,
  onFocus,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles(createStyles);
  const isWeb = Platform.OS === 'web';

  // react-native-web selects on a timer, which can fire after a fast typist's first digit.
  function handleFocus(event: FocusEvent): void {
    if (selectTextOnFocus && isWeb) {
      (event.target as unknown as { select(): void }).select();
    }
    onFocus?.(event);
  }

  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
      selectTextOnFocus={selectTextOnFocus && !isWeb}
      onFocus={handleFocus}
      style={[styles.input, props.multiline && styles.multiline, style]}
    />
  );
}

function createStyles({ colors, fonts, isRightToLeft }: AppTheme) {
  return StyleSheet.create({
    // Mobile Safari zooms in on a focused input whose font is smaller than 16.
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      padding: 0,
      fontSize: 16,
      fontFamily: fonts.medium,
      color: colors.text,
      textAlign: isRightToLeft ? 'right' : 'left',
    },
    multiline: { minHeight: 112, paddingVertical: 12, textAlignVertical: 'top' },
  });
}
