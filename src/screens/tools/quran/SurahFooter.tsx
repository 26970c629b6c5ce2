import { findSurah, type AyahReference } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column, Row } from '../../../components/layout/Flex';
import { QuranCredit } from '../../../components/quran/QuranCredit';
import { useQuranLabels } from './useQuranLabels';

interface SurahFooterProps {
  surahNumber: number;
  onOpen: (reference: AyahReference) => void;
}

export const SurahFooter = memo(function SurahFooter({
  surahNumber,
  onOpen,
}: SurahFooterProps): ReactNode {
  const { t } = useTranslation();
  const { formatSurahName } = useQuranLabels();
  const previousSurah = findSurah(surahNumber - 1);
  const nextSurah = findSurah(surahNumber + 1);
  return (
    <Column gap={20} style={{ paddingTop: 16 }}>
      <Row isWrapping gap={12}>
        {previousSurah && (
          <Button
            isExpanded
            variant="secondary"
            icon="chevron-left"
            label={formatSurahName(previousSurah.number)}
            onPress={() => onOpen({ surah: previousSurah.number, ayah: 1 })}
          />
        )}
        {nextSurah && (
          <Button
            isExpanded
            label={t('tools.next', { name: formatSurahName(nextSurah.number) })}
            onPress={() => onOpen({ surah: nextSurah.number, ayah: 1 })}
          />
        )}
      </Row>
      <QuranCredit />
    </Column>
  );
});
