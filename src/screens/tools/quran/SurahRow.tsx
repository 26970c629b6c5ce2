import type { AyahReference, Surah } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { ListRow } from '../../../components/common/ListRow';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { useLanguage } from '../../../hooks/useLanguage';
import { NumberBadge } from './NumberBadge';
import { useQuranLabels } from './useQuranLabels';

interface SurahRowProps {
  surah: Surah;
  isHighlighted?: boolean;
  onOpen: (reference: AyahReference) => void;
}

export const SurahRow = memo(function SurahRow({
  surah,
  isHighlighted,
  onOpen,
}: SurahRowProps): ReactNode {
  const language = useLanguage();
  const { formatSurahName, describeSurah } = useQuranLabels();
  return (
    <ListRow
      leading={<NumberBadge number={surah.number} />}
      title={formatSurahName(surah.number)}
      subtitle={describeSurah(surah.number)}
      trailing={
        language !== 'ar' && (
          // A name has no vowel marks, so it does not need the top of its line.
          <ScriptureText
            fontSize={20}
            color="primary"
            maxFontSizeMultiplier={1.2}
            style={{ marginTop: -10 }}
          >
            {surah.arabicName}
          </ScriptureText>
        )
      }
      isHighlighted={isHighlighted}
      onPress={() => onOpen({ surah: surah.number, ayah: 1 })}
    />
  );
});
