import type { Membership } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShortcutTile } from '../../components/common/ShortcutTile';
import { Grid } from '../../components/layout/Grid';
import { Section } from '../../components/layout/Section';
import { useFittingColumnCount } from '../../hooks/useFittingColumnCount';
import { usePortalGroups, type NavigationItem } from '../../navigation/navigationItems';

interface ShortcutGridProps {
  items: NavigationItem[];
  /** The default fits the longest label, "Recognitions". */
  minColumnWidth?: number;
  /** Up to five tiles a row, without their cards. */
  isDense?: boolean;
}

export function ShortcutGrid({
  items,
  minColumnWidth = 93,
  isDense = false,
}: ShortcutGridProps): ReactNode {
  const columnCount = useFittingColumnCount(minColumnWidth, isDense ? 5 : 4);
  return (
    <Grid columnCount={columnCount} wideColumnCount={8} gap={isDense ? 4 : 8}>
      {items.map(({ route, label, icon, tone, destination }) => (
        <ShortcutTile
          key={route.name}
          label={label}
          icon={icon}
          tone={tone}
          hasCard={!isDense}
          to={destination}
        />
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
