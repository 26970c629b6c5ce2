import { getMushafPageNumber, type Ayah, type AyahGroup } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Column } from '../../../components/layout/Flex';
import { AyahSpan } from '../../../components/quran/AyahSpan';
import { ScriptureText } from '../../../components/quran/ScriptureText';
import { useAyahBookmark } from './useAyahBookmark';

interface ContinuousRowProps {
  ayahs: AyahGroup;
  fontSize: number;
  onSelect: (ayah: Ayah) => void;
}

function SelectableAyah({ ayah, onPress }: { ayah: Ayah; onPress: () => void }): ReactNode {
  const { isBookmarked } = useAyahBookmark(ayah);
  return <AyahSpan ayah={ayah} isHighlighted={isBookmarked} onPress={onPress} />;
}

/** The ayahs of one mushaf page, as running text. */
export const ContinuousRow = memo(function ContinuousRow({
  ayahs,
  fontSize,
  onSelect,
}: ContinuousRowProps): ReactNode {
  const { t } = useTranslation();
  const pageLabel = t('tools.quran.pageNumber', { number: getMushafPageNumber(ayahs[0]) });
  return (
    <Column role="group" aria-label={pageLabel} style={{ padding: 14 }}>
      <ScriptureText isCentered fontSize={fontSize}>
        {ayahs.map(ayah => (
          <SelectableAyah key={ayah.ayah} ayah={ayah} onPress={() => onSelect(ayah)} />
        ))}
      </ScriptureText>
      <AppText variant="label" weight="medium" color="secondary" align="center">
        {pageLabel}
      </AppText>
    </Column>
  );
});
