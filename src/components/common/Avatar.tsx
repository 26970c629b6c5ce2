import { getInitials } from '@riwaq/core';
import type { ReactNode } from 'react';
import { TONE_COLORS } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { pickByHash } from '../../utils/pickByHash';
import { Column } from '../layout/Flex';
import { AppText } from './AppText';
import { StoredImage } from './StoredImage';

const AVATAR_TONES = ['primary', 'info', 'success', 'warning'] as const;
const ON_SKY_COLORS = { foreground: 'onSky', background: 'onSkyTint' } as const;

interface AvatarProps {
  name: string;
  imageId?: string | null;
  size?: number;
  isOnSky?: boolean;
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
