import type { Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ShortcutTile } from '../../components/common/ShortcutTile';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { usePortalGroups, type NavigationItem } from '../../navigation/navigationItems';

const MAX_COLUMN_COUNT = 4;
/** The window width that a column needs to fit "Recognitions" at the default text size. */
const MIN_WIDTH_PER_COLUMN = 93;

export function ShortcutGrid({ items }: { items: NavigationItem[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(width / (MIN_WIDTH_PER_COLUMN * fontScale));
  const columnCount = Math.min(MAX_COLUMN_COUNT, Math.max(1, fittingColumnCount));
  return (
    <Grid columnCount={columnCount} wideColumnCount={8} gap={8}>
      {items.map(({ route, label, icon, tone, destination }) => (
        <ShortcutTile key={route.name} label={label} icon={icon} tone={tone} to={destination} />
      ))}
    </Grid>
  );
}

/** The role's whole menu. */
export function PortalShortcuts({ membership }: { membership: Membership }): ReactNode {
  const { t } = useTranslation();
  return usePortalGroups(membership).map(({ title = t('navigation.shortcuts'), items }) => (
    <Section key={title} title={title}>
      <ShortcutGrid items={items} />
    </Section>
  ));
}
