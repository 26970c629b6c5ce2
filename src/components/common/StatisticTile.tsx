import type { ReactNode } from 'react';
import type { IconName } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useIsCompact } from '../../hooks/useIsCompact';
import type { PressAction } from '../animations/AnimatedPressable';
import { Column, Row } from '../layout/Flex';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** Keeps a word such as "Assignments" whole in a tile of half a phone's width. */
const MAX_FONT_SCALE = 1.5;

interface StatisticTileProps extends PressAction {
  value: string;
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function StatisticTile({
  value,
  label,
  icon,
  tone,
  ...action
}: StatisticTileProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Card {...action} padding={12} style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Row gap={12}>
        {!isCompact && <IconTile icon={icon} tone={tone} />}
        <Column isExpanded gap={0}>
          <AppText variant="subtitle" weight="extrabold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {value}
          </AppText>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
