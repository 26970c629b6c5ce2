import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';
import glyphMap from '../../assets/iconGlyphs.json';
import type { IconName } from '../../constants/icons';
import type { ColorName } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

// Phones get the font from @react-native-vector-icons/material-design-icons by autolinking.
const MaterialIcon = createIconSet(glyphMap, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

const DIRECTIONAL_NAME_PATTERN =
  /^((chevron|arrow)-(left|right)|send-outline|undo|login|logout|format-quote-open|format-list-bulleted|open-in-new)$/;
const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. Arrows mirror in right-to-left layouts. */
export function Icon({ name, size = 22, color = 'text' }: IconProps): ReactNode {
  const { colors, isRightToLeft } = useAppTheme();
  return (
    <MaterialIcon
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isRightToLeft && DIRECTIONAL_NAME_PATTERN.test(name) && MIRRORED_STYLE}
    />
  );
}
