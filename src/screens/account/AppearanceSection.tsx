import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/common/Card';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { COLOR_THEME_NAMES } from '../../constants/colorThemes';
import { useFittingColumnCount } from '../../hooks/useFittingColumnCount';
import { settingsChanged } from '../../store/settingsSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { ColorThemeOption } from './ColorThemeOption';

const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;

export function AppearanceSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const colorScheme = useAppSelector(state => state.settings.colorScheme);
  const columnCount = useFittingColumnCount(80, COLOR_THEME_NAMES.length);
  return (
    <Section title={t('account.appearance.title')}>
      <Card padding={12}>
        <SegmentedControl
          accessibilityLabel={t('account.appearance.title')}
          options={COLOR_SCHEMES.map(value => ({
            value,
            label: t(`account.appearance.colorSchemes.${value}`),
          }))}
          value={colorScheme}
          onChange={value => dispatch(settingsChanged({ colorScheme: value }))}
        />
        <Grid columnCount={columnCount} gap={4}>
          {COLOR_THEME_NAMES.map(themeName => (
            <ColorThemeOption key={themeName} themeName={themeName} />
          ))}
        </Grid>
      </Card>
    </Section>
  );
}
