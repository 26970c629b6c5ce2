import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntranceTransition } from '../../components/animations/EntranceTransition';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { ContinueReadingCard } from './quran/ContinueReadingCard';
import { OftenReadSection } from './quran/OftenReadSection';
import { ToolCards } from './ToolCards';

function CommunitySection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('tools.community.title')}>
      <RowGroup>
        <ListRow
          icon="car-outline"
          tone="info"
          title={t('carpool.title')}
          subtitle={t('tools.community.carpoolHint')}
          to={{ screen: 'Carpool' }}
        />
        <ListRow
          icon="lightbulb-on-outline"
          tone="warning"
          title={t('ideas.title')}
          subtitle={t('tools.community.ideasHint')}
          to={{ screen: 'Ideas' }}
        />
      </RowGroup>
    </Section>
  );
}

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('tools.title')}
      actions={[
        { icon: 'cog-outline', label: t('navigation.settings'), to: { screen: 'Account' } },
      ]}
    >
      <EntranceTransition>
        <ContinueReadingCard />
      </EntranceTransition>
      <EntranceTransition index={1}>
        <ToolCards />
      </EntranceTransition>
      <EntranceTransition index={2}>
        <OftenReadSection />
      </EntranceTransition>
      <EntranceTransition index={3}>
        <CommunitySection />
      </EntranceTransition>
    </Screen>
  );
}
