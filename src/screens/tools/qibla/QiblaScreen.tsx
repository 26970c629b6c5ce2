import { calculateDistanceKm, KAABA_COORDINATES } from '@riwaq/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/layout/Screen';
import { ChangeLocationSheet } from '../../../components/location/ChangeLocationSheet';
import { LocationPrompt } from '../../../components/location/LocationPrompt';
import { useFormatters } from '../../../hooks/useFormatters';
import { usePosition } from '../../../hooks/usePosition';
import { useAppServices } from '../../../platform/appServices';
import type { UserPosition } from '../../../store/locationSlice';
import { locateDevice } from '../../../store/locationThunks';
import { useAppDispatch } from '../../../store/storeHooks';
import { joinDetails } from '../../../utils/joinDetails';
import { QiblaCompass } from './QiblaCompass';

/** Nearer to the Kaaba than this, the bearing from a city's centre is wrong for most of the city. */
const MIN_CITY_DISTANCE_KM = 30;

/** Refreshes a position that came from the device, without prompting. True once that has failed. */
function useIsPositionStale({ cityName }: UserPosition): boolean {
  const dispatch = useAppDispatch();
  const { location } = useAppServices();
  const [isStale, setIsStale] = useState(false);

  useEffect(() => {
    async function refreshPosition(): Promise<void> {
      const isFound =
        (await location.hasPermission()) && (await dispatch(locateDevice())).status === 'found';
      setIsStale(!isFound);
    }
    if (cityName === null) {
      refreshPosition().catch(console.error);
    }
  }, [cityName, dispatch, location]);

  return isStale && cityName === null;
}

function LocatedQiblaScreen({ position }: { position: UserPosition }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const isStale = useIsPositionStale(position);
  const [isChangingLocation, setIsChangingLocation] = useState(false);
  const distanceKm = calculateDistanceKm(position, KAABA_COORDINATES);

  return (
    <Screen
      title={t('tools.qibla.title')}
      subtitle={joinDetails(
        position.cityName ?? t(isStale ? 'tools.qibla.lastPosition' : 'tools.qibla.devicePosition'),
        t('tools.qibla.distance', { distance: formatDistance(distanceKm) }),
      )}
      actions={[
        {
          icon: 'map-marker-outline',
          label: t('tools.qibla.changeLocation'),
          onPress: () => setIsChangingLocation(true),
        },
      ]}
    >
      {position.cityName !== null && distanceKm < MIN_CITY_DISTANCE_KM && (
        <Notice tone="warning" message={t('tools.qibla.nearKaaba')} />
      )}
      <QiblaCompass position={position} />
      {isChangingLocation && <ChangeLocationSheet onClose={() => setIsChangingLocation(false)} />}
    </Screen>
  );
}

export function QiblaScreen(): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();
  if (position) {
    return <LocatedQiblaScreen position={position} />;
  }
  return (
    <Screen title={t('tools.qibla.title')}>
      <LocationPrompt
        title={t('tools.qibla.locationPrompt.title')}
        message={t('tools.qibla.locationPrompt.message')}
      />
    </Screen>
  );
}
