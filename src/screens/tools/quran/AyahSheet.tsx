import type { Ayah } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Sheet } from '../../../components/overlays/Sheet';
import { QuranPassage } from '../../../components/quran/QuranPassage';
import { useSharing } from '../../../hooks/useSharing';
import { useAyahBookmark } from './useAyahBookmark';
import { useQuranLabels } from './useQuranLabels';

export function AyahSheet({ ayah, onClose }: { ayah: Ayah; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatAyahName, formatJuzAndPage } = useQuranLabels();
  const { shareText, copyText } = useSharing();
  const { isBookmarked, toggleBookmark } = useAyahBookmark(ayah);
  const quotation = `${ayah.text}\n\n${formatAyahName(ayah)}`;

  const actions = (
    <>
      <IconButton
        icon="content-copy"
        label={t('common.copy')}
        onPress={() => copyText(quotation)}
      />
      <IconButton
        variant={isBookmarked ? 'tinted' : 'outlined'}
        icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
        label={t(isBookmarked ? 'tools.quran.removeBookmark' : 'tools.quran.addBookmark')}
        onPress={toggleBookmark}
      />
      <Button
        isExpanded
        icon="share-variant-outline"
        label={t('tools.quran.shareAyah')}
        onPress={() => shareText({ text: quotation })}
      />
    </>
  );
  return (
    <Sheet
      title={formatAyahName(ayah)}
      subtitle={formatJuzAndPage(ayah)}
      footer={actions}
      onClose={onClose}
    >
      <Card>
        <QuranPassage surah={ayah.surah} ayahFrom={ayah.ayah} ayahTo={ayah.ayah} />
      </Card>
    </Sheet>
  );
}
