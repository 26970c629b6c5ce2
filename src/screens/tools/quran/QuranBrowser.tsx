import { JUZ_LIST, SURAHS, type AyahReference } from '@riwaq/core';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Column } from '../../../components/layout/Flex';
import { VirtualList } from '../../../components/lists/VirtualList';
import { useAppSelector } from '../../../store/storeHooks';
import { BookmarkList } from './BookmarkList';
import { ContinueReadingCard } from './ContinueReadingCard';
import { NumberBadge } from './NumberBadge';
import { QuranSearchResults } from './QuranSearchResults';
import { SurahRow } from './SurahRow';
import { useQuranLabels } from './useQuranLabels';

const LIST_NAMES = ['surahs', 'juz', 'bookmarks'] as const;

interface QuranBrowserProps {
  /** The surah that is open beside the lists, on a wide screen. */
  openSurahNumber?: number;
  onOpen: (reference: AyahReference) => void;
}

function JuzList({ onOpen }: Pick<QuranBrowserProps, 'onOpen'>): ReactNode {
  const { t } = useTranslation();
  const { formatAyahName } = useQuranLabels();
  return (
    <VirtualList
      items={JUZ_LIST}
      getKey={juz => String(juz.number)}
      renderItem={({ number, start }) => (
        <ListRow
          leading={<NumberBadge number={number} />}
          title={t('tools.quran.juzNumber', { number })}
          subtitle={t('tools.quran.juzStart', { name: formatAyahName(start) })}
          onPress={() => onOpen(start)}
        />
      )}
      emptyState={null}
    />
  );
}

/** Search, and the lists of surahs, juz and bookmarks. */
export const QuranBrowser = memo(function QuranBrowser({
  openSurahNumber,
  onOpen,
}: QuranBrowserProps): ReactNode {
  const { t } = useTranslation();
  // Deferred, because it changes while the reader opens over this list.
  const hasLastRead = useDeferredValue(useAppSelector(state => state.quran.lastRead !== null));
  const [query, setQuery] = useState('');
  const [listName, setListName] = useState<(typeof LIST_NAMES)[number]>('surahs');

  const lists = {
    surahs: (
      <VirtualList
        items={SURAHS}
        initialIndex={openSurahNumber === undefined ? undefined : openSurahNumber - 1}
        getKey={surah => String(surah.number)}
        renderItem={surah => (
          <SurahRow
            surah={surah}
            isHighlighted={surah.number === openSurahNumber}
            onOpen={onOpen}
          />
        )}
        header={hasLastRead && !openSurahNumber ? <ContinueReadingCard /> : undefined}
        emptyState={null}
      />
    ),
    juz: <JuzList onOpen={onOpen} />,
    bookmarks: <BookmarkList onOpen={onOpen} onBrowse={() => setListName('surahs')} />,
  };

  return (
    <Column isExpanded>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder={t('tools.quran.searchPlaceholder')}
      />
      {query.trim() === '' ? (
        <>
          <SegmentedControl
            accessibilityLabel={t('tools.quran.browse')}
            options={LIST_NAMES.map(value => ({ value, label: t(`tools.quran.lists.${value}`) }))}
            value={listName}
            onChange={setListName}
          />
          {lists[listName]}
        </>
      ) : (
        <QuranSearchResults key={query} query={query} onOpen={onOpen} />
      )}
    </Column>
  );
});
