import {
  findSurah,
  isQuranTextQuery,
  isValidAyahReference,
  parseAyahReference,
  searchSurahs,
  type AyahReference,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { VirtualList } from '../../../components/lists/VirtualList';
import { QuranPassage } from '../../../components/quran/QuranPassage';
import { EmptyState } from '../../../components/states/EmptyState';
import { NoMatchesState } from '../../../components/states/NoMatchesState';
import { ArabicSearchResults, type SearchResultsProps } from './ArabicSearchResults';
import { SurahRow } from './SurahRow';
import { useQuranLabels } from './useQuranLabels';

interface ReferenceResultProps extends Pick<SearchResultsProps, 'onOpen'> {
  reference: AyahReference;
}

function ReferenceResult({ reference, onOpen }: ReferenceResultProps): ReactNode {
  const { t } = useTranslation();
  const { formatSurahName, formatAyahName, formatJuzAndPage } = useQuranLabels();

  if (!isValidAyahReference(reference)) {
    const surah = findSurah(reference.surah);
    const message = surah
      ? t('tools.quran.notFound.ayah', {
          name: formatSurahName(surah.number),
          ayahCount: surah.ayahCount,
        })
      : t('tools.quran.notFound.surah');
    return (
      <EmptyState
        isCompact
        icon="book-search-outline"
        title={t('tools.quran.notFound.title')}
        message={message}
      />
    );
  }
  return (
    <RowGroup>
      <ListRow
        icon="book-open-page-variant-outline"
        title={formatAyahName(reference)}
        subtitle={formatJuzAndPage(reference)}
        onPress={() => onOpen(reference)}
      />
      <View style={{ padding: 14 }}>
        <QuranPassage surah={reference.surah} ayahFrom={reference.ayah} ayahTo={reference.ayah} />
      </View>
    </RowGroup>
  );
}

/** `query` is a reference such as 2:255, Arabic words, or a surah's number or name. */
export function QuranSearchResults({ query, onOpen }: SearchResultsProps): ReactNode {
  const reference = parseAyahReference(query);
  if (reference) {
    return (
      <ScrollArea>
        <ReferenceResult reference={reference} onOpen={onOpen} />
      </ScrollArea>
    );
  }
  if (isQuranTextQuery(query)) {
    return <ArabicSearchResults query={query} onOpen={onOpen} />;
  }
  return (
    <VirtualList
      items={searchSurahs(query)}
      getKey={surah => String(surah.number)}
      renderItem={surah => <SurahRow surah={surah} onOpen={onOpen} />}
      emptyState={<NoMatchesState />}
    />
  );
}
