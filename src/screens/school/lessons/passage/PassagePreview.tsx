import type { Passage } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../../components/common/Card';
import { TextButton } from '../../../../components/common/TextButton';
import { Row } from '../../../../components/layout/Flex';
import { QuranPassage } from '../../../../components/quran/QuranPassage';
import { PassageTextSheet } from './PassageTextSheet';

const PREVIEW_FONT_SIZE = 19;

/** Where the passage starts and ends, with the ayahs between one tap away. */
export function PassagePreview({ passage }: { passage: Passage }): ReactNode {
  const { t } = useTranslation();
  const [isReading, setIsReading] = useState(false);
  const { ayahFrom, ayahTo } = passage;
  const hiddenAyahCount = ayahTo - ayahFrom - 1;
  return (
    <Card padding={12} gap={0} accessibilityLabel={t('lessons.passage.preview')}>
      <QuranPassage {...passage} ayahTo={ayahFrom} fontSize={PREVIEW_FONT_SIZE} />
      {hiddenAyahCount > 0 && (
        <Row justify="center">
          <TextButton
            label={t('lessons.passage.moreAyahs', { count: hiddenAyahCount })}
            trailingIcon="unfold-more-horizontal"
            onPress={() => setIsReading(true)}
          />
        </Row>
      )}
      {ayahTo > ayahFrom && (
        <QuranPassage {...passage} ayahFrom={ayahTo} fontSize={PREVIEW_FONT_SIZE} />
      )}
      {isReading && <PassageTextSheet passage={passage} onClose={() => setIsReading(false)} />}
    </Card>
  );
}
