import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** For a search or filter that matches nothing. */
export function NoMatchesState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      isCompact
      icon="magnify"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message')}
    />
  );
}
