import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import type { MapMarker } from '../../platform/streetMap';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../layout/Flex';

export function MapPin({ marker: { icon, label, isSelected } }: { marker: MapMarker }): ReactNode {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Row gap={4} style={[styles.pin, isSelected && styles.selected]}>
      <Icon name={icon} size={16} color={color} />
      {label ? (
        <AppText isNumeric variant="label" color={color} numberOfLines={1} allowFontScaling={false}>
          {label}
        </AppText>
      ) : null}
    </Row>
  );
}

function createStyles({ colors, isDark }: AppTheme) {
  return StyleSheet.create({
    pin: {
      height: 30,
      paddingHorizontal: 8,
      borderRadius: RADII.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: isDark ? colors.border : colors.surface,
      boxShadow: `0 2px 6px ${colors.backdrop}2E`,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
}
