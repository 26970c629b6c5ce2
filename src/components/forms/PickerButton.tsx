import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADII } from '../../constants/theme';
import { AnimatedPressable } from '../animations/AnimatedPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface PickerButtonProps {
  accessibilityLabel: string;
  valueText: string | null | undefined;
  icon?: IconName;
  onPress: () => void;
}

/** Shows a chosen value inside an InputFrame, and opens its picker. */
export function PickerButton({
  accessibilityLabel,
  valueText,
  icon = 'chevron-down',
  onPress,
}: PickerButtonProps): ReactNode {
  const { t } = useTranslation();
  const text = valueText || t('common.choose');
  return (
    <AnimatedPressable
      aria-label={`${accessibilityLabel}: ${text}`}
      pressedScale={1}
      onPress={onPress}
      style={styles.button}
    >
      <AppText color={valueText ? 'text' : 'secondary'} style={styles.value}>
        {text}
      </AppText>
      <Icon name={icon} size={20} color="secondary" />
    </AnimatedPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 46,
    marginHorizontal: -14,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  value: { flex: 1 },
});
