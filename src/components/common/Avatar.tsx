import type { ReactNode } from 'react';
import { TONE_COLORS } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { pickByHash } from '../../utils/pickByHash';
import { Column } from '../layout/Flex';
import { AppText } from './AppText';
import { StoredImage } from './StoredImage';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning'] as const;
const ON_SKY_COLORS = { foreground: 'onSky', background: 'onSkyTint' } as const;
/** Includes the Arabic article, with which most family names start. */
const WORD_SEPARATOR_PATTERN = /\s+(?:ال)?/;

interface AvatarProps {
  name: string;
  imageId?: string | null;
  size?: number;
  isOnSky?: boolean;
}

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .trim()
    .split(WORD_SEPARATOR_PATTERN)
    .map(([initial]) => initial);
  // U+200C keeps two Arabic initials from joining into a word.
  return [firstInitial, ...otherInitials.slice(-1)].join('\u200C').toUpperCase();
}

export function Avatar({ name, imageId, size = 40, isOnSky = false }: AvatarProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = isOnSky
    ? ON_SKY_COLORS
    : TONE_COLORS[pickByHash(AVATAR_TONES, name)];
  const circleStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    backgroundColor: colors[background],
  };

  if (imageId) {
    return <StoredImage imageId={imageId} style={circleStyle} />;
  }
  return (
    <Column aria-hidden align="center" justify="center" style={circleStyle}>
      <AppText
        weight="bold"
        color={foreground}
        allowFontScaling={false}
        style={{ fontSize: size * 0.35, lineHeight: size * 0.6 }}
      >
        {getInitials(name)}
      </AppText>
    </Column>
  );
}
