import type { ReactNode } from 'react';
import type { IconName } from '../../constants/icons';
import { RADII, TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Column } from '../layout/Flex';
import { Icon } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'primary', size = 40 }: IconTileProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size > 44 ? RADII.card : RADII.tile,
        backgroundColor: colors[background],
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </Column>
  );
}
