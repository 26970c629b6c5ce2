import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import type { AppTheme, Tone } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { AnimatedPressable, type PressAction } from '../animations/AnimatedPressable';
import { Row } from '../layout/Flex';
import { TextBlock } from '../layout/TextBlock';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';

const MAX_SUBTITLE_LINE_COUNT = Math.round(4 * PixelRatio.getFontScale());
/** The padding, the icon tile, and room for a long word at the user's text size. */
const MIN_CONTENT_WIDTH = 80 + 100 * PixelRatio.getFontScale();

const SELECTION_ICONS = {
  radio: { checked: 'radiobox-marked', unchecked: 'radiobox-blank' },
  checkbox: { checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline' },
} as const;

interface ListRowProps extends PressAction {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile: an Avatar or a DateTile. */
  leading?: ReactNode;
  /** Not interactive: a StatusLabel or a value. Replaces the chevron. */
  trailing?: ReactNode;
  /** Controls of their own, outside the row's pressable area. Replaces the chevron. */
  actions?: ReactNode;
  /** Makes the row a radio button or a checkbox. */
  selection?: { role: 'radio' | 'checkbox'; isChecked: boolean };
  isHighlighted?: boolean;
  /** Shown below the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  selection,
  isHighlighted = false,
  children,
  ...action
}: ListRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const isPressable = Boolean(action.onPress ?? action.to);
  const fillStyle = isHighlighted ? styles.highlighted : styles.plain;

  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <TextBlock trailing={trailing}>
        <AppText weight="bold">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="secondary" numberOfLines={MAX_SUBTITLE_LINE_COUNT}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </TextBlock>
      {selection && (
        <Icon
          name={SELECTION_ICONS[selection.role][selection.isChecked ? 'checked' : 'unchecked']}
          color={selection.isChecked ? 'primary' : 'secondary'}
        />
      )}
      {isPressable && !trailing && !actions && !selection && (
        <Icon name="chevron-right" color="secondary" />
      )}
    </>
  );

  return (
    <Row gap={0} justify="flex-end" isWrapping={Boolean(actions)} style={fillStyle}>
      {isPressable ? (
        <AnimatedPressable
          {...action}
          role={selection?.role ?? 'button'}
          aria-checked={selection?.isChecked}
          pressedScale={0.99}
          style={[styles.content, fillStyle]}
        >
          {content}
        </AnimatedPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {actions ? (
        <Row gap={4} style={styles.actions}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    content: {
      // Actions that would leave less than flexBasis wrap to a line of their own.
      flexBasis: MIN_CONTENT_WIDTH,
      flexGrow: 1,
      flexShrink: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      minHeight: 56,
      paddingHorizontal: 14,
      paddingVertical: 11,
      outlineOffset: -3,
    },
    actions: { paddingEnd: 12, paddingVertical: 6 },
    plain: { backgroundColor: colors.surface },
    highlighted: { backgroundColor: colors.primaryTint },
  });
}
