import type { AyahReference } from '@riwaq/core';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { SplitView } from '../../../components/layout/SplitView';
import { QueryView } from '../../../components/states/QueryView';
import { useIsWide } from '../../../hooks/useIsWide';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useGetQuranTextQuery } from '../../../services/quranApi';
import { useAppSelector } from '../../../store/storeHooks';
import { QuranBrowser } from './QuranBrowser';
import { toReaderParams } from './readerParams';
import { ReaderPlaceholder } from './ReaderPlaceholder';
import { ReaderSettingsSheet } from './ReaderSettingsSheet';
import { SurahReader } from './SurahReader';
import { useQuranLabels } from './useQuranLabels';
import { useReadingPosition } from './useReadingPosition';

/** The reader, beside the lists when wide. Keep `target` stable: a new object jumps to it again. */
export function ReaderLayout({ target }: { target: AyahReference }): ReactNode {
  const { t } = useTranslation();
  const { formatSurahName, formatJuzAndPage } = useQuranLabels();
  const { setParams } = useAppNavigation();
  const isWide = useIsWide();
  const textQuery = useGetQuranTextQuery();
  const viewMode = useAppSelector(state => state.quran.viewMode);
  const fontSize = useAppSelector(state => state.quran.fontSize);
  const { position, setPosition, jumpCount } = useReadingPosition(target);
  const [isSettingsOpen, setIsSettingsOpen] = useState(false);

  const openAyah = useCallback(
    (reference: AyahReference) => setParams(toReaderParams(reference)),
    [setParams],
  );

  const reader = (
    <QueryView
      query={textQuery}
      placeholder={<ReaderPlaceholder surahNumber={position.surah} fontSize={fontSize} />}
    >
      {quranText => (
        <SurahReader
          // A setting changes every row's height, so the list remounts at the current position.
          key={`${jumpCount}:${viewMode}:${fontSize}`}
          quranText={quranText}
          initialPosition={position}
          viewMode={viewMode}
          fontSize={fontSize}
          onPositionChange={setPosition}
          onOpen={openAyah}
        />
      )}
    </QueryView>
  );

  return (
    <Screen
      isScrollable={false}
      title={formatSurahName(position.surah)}
      subtitle={formatJuzAndPage(position)}
      actions={[
        {
          icon: 'format-size',
          label: t('tools.quran.settings.title'),
          onPress: () => setIsSettingsOpen(true),
        },
      ]}
    >
      {isWide ? (
        <SplitView
          list={<QuranBrowser openSurahNumber={position.surah} onOpen={openAyah} />}
          detail={reader}
        />
      ) : (
        reader
      )}
      {isSettingsOpen && <ReaderSettingsSheet onClose={() => setIsSettingsOpen(false)} />}
    </Screen>
  );
}
