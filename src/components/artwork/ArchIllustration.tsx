import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { IconName } from '../../constants/icons';
import { TONE_COLORS, type Tone } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';

const CENTER_ARCH_PATH = 'M52 146V66C52 32 80 20 95 0C110 20 138 32 138 66V146z';
const SIDE_ARCHES_PATH =
  'M0 146V90C0 73 14 67 22 57C30 67 44 73 44 90V146zM146 146V90C146 73 160 67 168 57C176 67 190 73 190 90V146z';

interface ArchIllustrationProps {
  icon: IconName;
  tone: Tone;
  scale: number;
}

export function ArchIllustration({ icon, tone, scale }: ArchIllustrationProps): ReactNode {
  const { colors } = useAppTheme();
  const { foreground } = TONE_COLORS[tone];
  return (
    <View aria-hidden>
      <Svg width={190 * scale} height={146 * scale} viewBox="0 0 190 146">
        <Path d={SIDE_ARCHES_PATH} fill={colors[foreground]} opacity={0.08} />
        <Path d={CENTER_ARCH_PATH} fill={colors[foreground]} opacity={0.16} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, { alignItems: 'center', paddingTop: 64 * scale }]}>
        <Icon name={icon} size={44 * scale} color={foreground} />
      </View>
    </View>
  );
}
