import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntranceTransition } from '../../components/animations/EntranceTransition';
import { Screen } from '../../components/layout/Screen';
import { ContinueReadingCard } from './quran/ContinueReadingCard';
import { OftenReadSection } from './quran/OftenReadSection';
import { ToolCards } from './ToolCards';

export function ToolsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('tools.title')}>
      <EntranceTransition>
        <ContinueReadingCard />
      </EntranceTransition>
      <EntranceTransition index={1}>
        <ToolCards />
      </EntranceTransition>
      <EntranceTransition index={2}>
        <OftenReadSection />
      </EntranceTransition>
    </Screen>
  );
}
