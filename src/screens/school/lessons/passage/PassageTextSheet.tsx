import { formatPassage, type Passage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { Sheet, type SheetProps } from '../../../../components/overlays/Sheet';
import { QuranPassage } from '../../../../components/quran/QuranPassage';
import { useLanguage } from '../../../../hooks/useLanguage';

const AYAHS_PER_ROW = 15;

function splitPassage({ surah, ayahFrom, ayahTo }: Passage): Passage[] {
  const rowCount = Math.ceil((ayahTo - ayahFrom + 1) / AYAHS_PER_ROW);
  return Array.from({ length: rowCount }, (_, index) => {
    const firstAyah = ayahFrom + index * AYAHS_PER_ROW;
    return { surah, ayahFrom: firstAyah, ayahTo: Math.min(ayahTo, firstAyah + AYAHS_PER_ROW - 1) };
  });
}

export function PassageTextSheet({
  passage,
  ...sheetProps
}: { passage: Passage } & Pick<SheetProps, 'subtitle' | 'footer' | 'onClose'>): ReactNode {
  return (
    <Sheet {...sheetProps} title={formatPassage(passage, useLanguage())} isScrollable={false}>
      <VirtualList
        appearance="plain"
        items={splitPassage(passage)}
        getKey={row => String(row.ayahFrom)}
        renderItem={row => <QuranPassage {...row} />}
        emptyState={null}
      />
    </Sheet>
  );
}
