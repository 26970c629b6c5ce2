import {
  formatAyahReference,
  groupAyahsByPage,
  listAyahs,
  type Ayah,
  type AyahGroup,
  type AyahReference,
  type QuranText,
} from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { VirtualList } from '../../../components/lists/VirtualList';
import type { ReaderSettings } from '../../../store/quranSlice';
import { AyahRow } from './AyahRow';
import { AyahSheet } from './AyahSheet';
import { ContinuousRow } from './ContinuousRow';
import { SurahFooter } from './SurahFooter';
import { SurahHeader } from './SurahHeader';

interface SurahReaderProps extends ReaderSettings {
  quranText: QuranText;
  /** Read once, on mount. */
  initialPosition: AyahReference;
  onPositionChange: (position: AyahReference) => void;
  onOpen: (reference: AyahReference) => void;
}

export function SurahReader({
  quranText,
  initialPosition,
  viewMode,
  fontSize,
  onPositionChange,
  onOpen,
}: SurahReaderProps): ReactNode {
  const [{ surah, ayah: initialAyahNumber }] = useState(initialPosition);
  const [selectedAyah, setSelectedAyah] = useState<Ayah | null>(null);

  const rows = useMemo(() => {
    const ayahs = listAyahs(quranText, surah);
    return viewMode === 'continuous'
      ? groupAyahsByPage(ayahs, initialAyahNumber)
      : ayahs.map((ayah): AyahGroup => [ayah]);
  }, [quranText, surah, viewMode, initialAyahNumber]);
  const initialIndex = rows.findIndex(([firstAyah]) => firstAyah.ayah === initialAyahNumber);

  return (
    <>
      <VirtualList
        items={rows}
        getKey={([firstAyah]) => formatAyahReference(firstAyah)}
        renderItem={ayahs =>
          viewMode === 'continuous' ? (
            <ContinuousRow ayahs={ayahs} fontSize={fontSize} onSelect={setSelectedAyah} />
          ) : (
            <AyahRow ayah={ayahs[0]} fontSize={fontSize} onSelect={setSelectedAyah} />
          )
        }
        // Scrolling to the first row would hide the header.
        initialIndex={initialIndex > 0 ? initialIndex : undefined}
        onFirstVisibleItemChange={([firstAyah]) => onPositionChange(firstAyah)}
        header={<SurahHeader surahNumber={surah} fontSize={fontSize} />}
        footer={<SurahFooter surahNumber={surah} onOpen={onOpen} />}
        emptyState={null}
      />
      {selectedAyah && <AyahSheet ayah={selectedAyah} onClose={() => setSelectedAyah(null)} />}
    </>
  );
}
