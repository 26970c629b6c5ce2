import type { FacilityKind } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { IconTile } from '../../../components/common/IconTile';
import { Row } from '../../../components/layout/Flex';
import { FACILITY_ICONS } from '../../../constants/icons';
import { DENSE_MAX_FONT_SCALE, RADII, type AppTheme } from '../../../constants/theme';
import { useStyles } from '../../../hooks/useAppTheme';

interface FacilityTileProps {
  kind: FacilityKind;
  label: string;
  isChecked: boolean;
  onPress: () => void;
}

export function FacilityTile({ kind, label, isChecked, onPress }: FacilityTileProps): ReactNode {
  const styles = useStyles(createStyles);
  return (
    <AnimatedPressable
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checked]}
    >
      <Row justify="space-between" align="flex-start">
        <IconTile icon={FACILITY_ICONS[kind]} tone={isChecked ? 'primary' : 'neutral'} />
        <Icon
          name={isChecked ? 'check-circle' : 'checkbox-blank-circle-outline'}
          color={isChecked ? 'primary' : 'secondary'}
        />
      </Row>
      <AppText weight="bold" maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}>
        {label}
      </AppText>
    </AnimatedPressable>
  );
}

const createStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      gap: 8,
      padding: 12,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    checked: { borderColor: colors.primary },
  });
