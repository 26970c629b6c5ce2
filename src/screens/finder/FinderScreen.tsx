import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { LocationPrompt } from '../../components/location/LocationPrompt';
import { useIsWide } from '../../hooks/useIsWide';
import { usePosition } from '../../hooks/usePosition';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { UserPosition } from '../../store/locationSlice';
import { DEFAULT_FILTERS, type FinderFilters } from './finderFilters';
import { PhoneFinderLayout, WideFinderLayout, type FinderLayoutProps } from './FinderLayouts';
import { FinderToolbar } from './FinderToolbar';
import { ResultList } from './ResultList';
import { ResultsHeader } from './ResultsHeader';
import { ResultsMap } from './ResultsMap';
import type { SheetDetent } from './ResultsSheet';
import { useFinderResults } from './useFinderResults';

function Finder({ position }: { position: UserPosition }): ReactNode {
  const isWide = useIsWide();
  const { navigateTo } = useAppNavigation();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [selectedId, setSelectedId] = useState<string>();
  const [hoveredId, setHoveredId] = useState<string>();
  const [detent, setDetent] = useState<SheetDetent>('half');
  const [searchCenter, setSearchCenter] = useState<UserPosition | null>(null);
  const center = searchCenter ?? position;
  const { query, results, totalCount } = useFinderResults(center, filters);
  const selectedResult = results.find(result => result.id === selectedId);
  const hoveredResult = results.find(result => result.id === hoveredId);

  function changeFilters(changes: Partial<FinderFilters>): void {
    setFilters({ ...filters, ...changes });
    setSelectedId(undefined);
    if (changes.query !== undefined) {
      // The keyboard would cover a half-height list.
      setDetent(changes.query ? 'expanded' : 'half');
    }
  }

  function selectOrOpenResult(organizationId: string): void {
    if (organizationId === selectedId) {
      navigateTo({ screen: 'MosqueDetail', params: { organizationId } });
    } else {
      setSelectedId(organizationId);
      setDetent('half');
    }
  }

  const filterProps = { filters, onChange: changeFilters };
  const layoutProps: FinderLayoutProps = {
    toolbar: <FinderToolbar {...filterProps} onSearchCenterChange={setSearchCenter} />,
    header: <ResultsHeader {...filterProps} totalCount={totalCount} cityName={center.cityName} />,
    list: (
      <ResultList
        {...filterProps}
        query={query}
        results={results}
        selectedResult={selectedResult}
        onHoverChange={setHoveredId}
      />
    ),
    renderMap: insets => (
      <ResultsMap
        center={center}
        radiusKm={filters.radiusKm}
        insets={insets}
        results={results}
        selectedResult={hoveredResult ?? selectedResult ?? results[0]}
        onMarkerPress={selectOrOpenResult}
      />
    ),
  };
  return isWide ? (
    <WideFinderLayout {...layoutProps} />
  ) : (
    <PhoneFinderLayout {...layoutProps} detent={detent} onDetentChange={setDetent} />
  );
}

export function FinderScreen(): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();

  if (!position) {
    return (
      <Screen title={t('finder.title')}>
        <LocationPrompt title={t('finder.location.title')} message={t('finder.location.message')} />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={t('finder.title')}>
      <Finder position={position} />
    </ScreenFrame>
  );
}
