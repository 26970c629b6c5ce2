import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { AppTheme } from '../../constants/theme';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';

/** A TextInput in the theme's font and colours, for use inside an InputFrame. */
export function BareTextInput({
  style,
  ...props
}: TextInputProps & { ref?: Ref<TextInput> }): ReactNode {
  const { colors, isDark } = useAppTheme();
  const styles = useStyles(createStyles);
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={2}
      {...props}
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
