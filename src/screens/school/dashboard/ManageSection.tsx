import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { usePortalItems } from '../../../navigation/navigationItems';
import type { RouteName } from '../../../navigation/routeTypes';
import type { PortalHomeProps } from '../../portal/PortalHomeLayout';
import { ShortcutGrid } from '../../portal/PortalShortcuts';

const SHORTCUT_ROUTE_NAMES: RouteName[] = ['Classes', 'Schedule', 'Exams', 'Library'];

export function ManageSection({ membership }: PortalHomeProps): ReactNode {
  const { t } = useTranslation();
  const items = usePortalItems(membership).filter(item =>
    SHORTCUT_ROUTE_NAMES.includes(item.destination.screen),
  );
  return (
    <Section
      title={t('dashboard.manage')}
      action={{
        label: t('dashboard.all'),
        accessibilityLabel: t('dashboard.allPages'),
        to: { screen: 'PortalMenu', params: { organizationId: membership.organizationId } },
      }}
    >
      <ShortcutGrid items={items} minColumnWidth={80} />
    </Section>
  );
}
