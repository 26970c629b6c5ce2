import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII, type Tone } from '../../constants/theme';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

interface ShortcutTileProps extends PressAction {
  label: string;
  icon: IconName;
  tone?: Tone;
  hasCard?: boolean;
}

export function ShortcutTile({
  label,
  icon,
  tone,
  hasCard = true,
  ...action
}: ShortcutTileProps): ReactNode {
  const content = (
    <>
      <IconTile icon={icon} tone={tone} size={hasCard ? 40 : 52} />
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
    </>
  );
  return hasCard ? (
    <Card {...action} padding={12} gap={8} style={styles.tile}>
      {content}
    </Card>
  ) : (
    <AnimatedPressable {...action} style={[styles.tile, styles.bareTile]}>
      {content}
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 2,
    borderRadius: RADII.card,
  },
  bareTile: { paddingBottom: 6 },
});
