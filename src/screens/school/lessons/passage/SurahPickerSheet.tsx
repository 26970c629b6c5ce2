import { searchSurahs, type Surah } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchField } from '../../../../components/common/SearchField';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { Sheet } from '../../../../components/overlays/Sheet';
import { NoMatchesState } from '../../../../components/states/NoMatchesState';
import { SurahRow } from '../../../tools/quran/SurahRow';

interface SurahPickerSheetProps {
  selectedNumber: number | undefined;
  onSelect: (surah: Surah) => void;
  onClose: () => void;
}

export function SurahPickerSheet({
  selectedNumber,
  onSelect,
  onClose,
}: SurahPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Sheet title={t('lessons.passage.chooseSurah')} isScrollable={false} onClose={onClose}>
      <SearchField
        value={query}
        onChange={setQuery}
        placeholder={t('lessons.passage.searchSurahs')}
      />
      <VirtualList
        items={searchSurahs(query)}
        getKey={surah => String(surah.number)}
        emptyState={<NoMatchesState />}
        renderItem={surah => (
          <SurahRow
            surah={surah}
            isHighlighted={surah.number === selectedNumber}
            onOpen={() => onSelect(surah)}
          />
        )}
      />
    </Sheet>
  );
}
