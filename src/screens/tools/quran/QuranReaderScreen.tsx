import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { ReaderLayout } from './ReaderLayout';
import { parseReaderParams } from './readerParams';

export function QuranReaderScreen({ route }: RouteScreenProps<'QuranReader'>): ReactNode {
  const { t } = useTranslation();
  const target = useMemo(() => parseReaderParams(route.params), [route.params]);

  if (target) {
    return <ReaderLayout target={target} />;
  }
  return (
    <Screen title={t('tools.quran.title')}>
      <EmptyState
        icon="book-search-outline"
        title={t('tools.quran.notFound.title')}
        message={t('tools.quran.notFound.link')}
        action={{ label: t('tools.quran.browse'), to: { screen: 'Quran' } }}
      />
    </Screen>
  );
}
