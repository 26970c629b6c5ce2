import { Suspense, useCallback, useEffect, useState, type ReactNode } from 'react';
import { useAppServices } from '../../platform/appServices';
import type { MapProps } from '../../platform/streetMap';
import { ErrorBoundary } from '../states/ErrorBoundary';
import { ProximityPlot } from './ProximityPlot';

const LOAD_TIMEOUT_MS = 15_000;

/** The street map, or ProximityPlot when the build has no key or the street map fails to load. */
export function AreaMap(props: MapProps): ReactNode {
  const { StreetMap } = useAppServices();
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  const handleError = useCallback(() => setHasFailed(true), []);

  useEffect(() => {
    if (!StreetMap || isLoaded) {
      return;
    }
    const timer = setTimeout(handleError, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [StreetMap, isLoaded, handleError]);

  if (!StreetMap || hasFailed) {
    return <ProximityPlot {...props} />;
  }
  return (
    <ErrorBoundary renderFallback={() => <ProximityPlot {...props} />}>
      <Suspense>
        <StreetMap {...props} onLoad={handleLoad} onError={handleError} />
      </Suspense>
    </ErrorBoundary>
  );
}
