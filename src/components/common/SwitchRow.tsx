import type { ReactNode } from 'react';
import { Switch } from 'react-native';
import type { IconName } from '../../constants/icons';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useSnackbar } from '../../hooks/useOverlays';
import { describeError } from '../../i18n/describeError';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  /** If it returns a promise that rejects, the error is shown in a snackbar. */
  onChange: (value: boolean) => unknown;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const { colors, isDark } = useAppTheme();
  const showSnackbar = useSnackbar();

  async function changeValue(nextValue: boolean): Promise<void> {
    try {
      await onChange(nextValue);
    } catch (error) {
      showSnackbar({ message: describeError(error), isError: true });
    }
  }

  // In the dark theme, an opaque `secondary` is as light as `primary`.
  const offColor = isDark ? `${colors.secondary}66` : colors.secondary;
  // react-native-web reads activeThumbColor, which React Native's types omit.
  const colorProps = {
    trackColor: { true: colors.primary, false: offColor },
    thumbColor: colors.onSky,
    activeThumbColor: colors.onSky,
  };
  return (
    <ListRow
      {...rowProps}
      actions={
        <Switch
          {...colorProps}
          aria-label={rowProps.title}
          value={value}
          onValueChange={changeValue}
        />
      }
    />
  );
}
