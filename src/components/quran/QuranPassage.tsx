import { BASMALA, hasBasmalaHeading, listAyahs } from '@riwaq/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useGetQuranTextQuery } from '../../services/quranApi';
import { BlocksPlaceholder } from '../states/BlocksPlaceholder';
import { QueryView } from '../states/QueryView';
import { AyahSpan } from './AyahSpan';
import { ScriptureText } from './ScriptureText';

interface QuranPassageProps {
  surah: number;
  ayahFrom: number;
  /** Inclusive. */
  ayahTo: number;
  fontSize?: number;
}

/** Loads a passage and draws all of it as one block of text. */
export function QuranPassage({
  surah,
  ayahFrom,
  ayahTo,
  fontSize = 22,
}: QuranPassageProps): ReactNode {
  const textQuery = useGetQuranTextQuery();
  return (
    <QueryView
      isCompact
      query={textQuery}
      placeholder={<BlocksPlaceholder heights={[fontSize, fontSize]} />}
    >
      {quranText => (
        <View>
          {ayahFrom === 1 && hasBasmalaHeading(surah) && (
            <ScriptureText isCentered fontSize={fontSize}>
              {BASMALA}
            </ScriptureText>
          )}
          <ScriptureText isCentered fontSize={fontSize}>
            {listAyahs(quranText, surah)
              .slice(ayahFrom - 1, ayahTo)
              .map(ayah => (
                <AyahSpan key={ayah.ayah} ayah={ayah} />
              ))}
          </ScriptureText>
        </View>
      )}
    </QueryView>
  );
}
