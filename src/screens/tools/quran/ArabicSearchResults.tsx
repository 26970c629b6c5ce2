import {
  createAyahExcerpt,
  formatAyahReference,
  searchQuranText,
  searchSurahs,
  type AyahMatch,
  type AyahReference,
} from '@riwaq/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { ListRow } from '../../../components/common/ListRow';
import { VirtualList } from '../../../components/lists/VirtualList';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { NoMatchesState } from '../../../components/states/NoMatchesState';
import { QueryView } from '../../../components/states/QueryView';
import { useAppTheme } from '../../../hooks/useAppTheme';
import { useGetQuranTextQuery } from '../../../services/quranApi';
import { SurahRow } from './SurahRow';
import { useQuranLabels } from './useQuranLabels';

export interface SearchResultsProps {
  query: string;
  onOpen: (reference: AyahReference) => void;
}

function AyahMatchRow({ match, onPress }: { match: AyahMatch; onPress: () => void }): ReactNode {
  const { colors } = useAppTheme();
  const { formatAyahName } = useQuranLabels();
  const excerpt = createAyahExcerpt(match);
  return (
    <ListRow title={formatAyahName(match)} onPress={onPress}>
      <ScriptureText fontSize={19}>
        {excerpt.before}{' '}
        <Text style={{ color: colors.primary, backgroundColor: colors.primaryTint }}>
          {excerpt.match}
        </Text>{' '}
        {excerpt.after}
      </ScriptureText>
    </ListRow>
  );
}

/** The surahs whose Arabic name matches `query`, followed by the ayahs that contain it. */
export function ArabicSearchResults({ query, onOpen }: SearchResultsProps): ReactNode {
  const { t } = useTranslation();
  const textQuery = useGetQuranTextQuery();
  const results = useMemo(
    () => [...searchSurahs(query), ...searchQuranText(textQuery.data ?? [], query)],
    [textQuery.data, query],
  );
  const resultCountLabel = (
    <AppText role="status" variant="caption" weight="bold" color="secondary">
      {t('tools.quran.resultCount', { count: results.length })}
    </AppText>
  );

  return (
    <QueryView query={textQuery}>
      {() => (
        <VirtualList
          items={results}
          getKey={result => ('ayah' in result ? formatAyahReference(result) : result.name)}
          renderItem={result =>
            'ayah' in result ? (
              <AyahMatchRow match={result} onPress={() => onOpen(result)} />
            ) : (
              <SurahRow surah={result} onOpen={onOpen} />
            )
          }
          header={results.length > 0 ? resultCountLabel : undefined}
          emptyState={<NoMatchesState />}
        />
      )}
    </QueryView>
  );
}
