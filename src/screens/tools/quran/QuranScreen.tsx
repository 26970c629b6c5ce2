import { FIRST_AYAH, type AyahReference } from '@riwaq/core';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout/Screen';
import { useIsWide } from '../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useGetQuranTextQuery } from '../../../services/quranApi';
import { useAppSelector } from '../../../store/storeHooks';
import { QuranBrowser } from './QuranBrowser';
import { ReaderLayout } from './ReaderLayout';
import { parseReaderParams, toReaderParams } from './readerParams';

/** Opens at the last read ayah until another is chosen. */
function WideQuranScreen({ route }: RouteScreenProps<'Quran'>): ReactNode {
  const lastRead = useAppSelector(state => state.quran.lastRead);
  const [defaultTarget] = useState(lastRead ?? FIRST_AYAH);
  const chosenTarget = useMemo(() => parseReaderParams(route.params), [route.params]);
  return <ReaderLayout target={chosenTarget ?? defaultTarget} />;
}

export function QuranScreen({ route }: RouteScreenProps<'Quran'>): ReactNode {
  const { t } = useTranslation();
  const { navigateTo } = useAppNavigation();
  const isWide = useIsWide();
  // Loads the text while the user is still choosing what to read.
  useGetQuranTextQuery();

  const openReader = useCallback(
    (reference: AyahReference) =>
      navigateTo({ screen: 'QuranReader', params: toReaderParams(reference) }),
    [navigateTo],
  );

  if (isWide) {
    return <WideQuranScreen route={route} />;
  }
  return (
    <Screen title={t('tools.quran.title')} isScrollable={false}>
      <QuranBrowser onOpen={openReader} />
    </Screen>
  );
}
