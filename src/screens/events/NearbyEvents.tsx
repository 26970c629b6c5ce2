import { FINDER_RADII_KM, NEARBY_EVENTS_DAY_COUNT } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/common/Chip';
import { FilterChip } from '../../components/common/FilterChip';
import { Row } from '../../components/layout/Flex';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { usePagingProps } from '../../components/lists/PagedList';
import { ChangeLocationSheet } from '../../components/location/ChangeLocationSheet';
import { LocationPrompt } from '../../components/location/LocationPrompt';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { SplitViewPlaceholder } from '../../components/states/SplitViewPlaceholder';
import { usePosition } from '../../hooks/usePosition';
import type { UserPosition } from '../../store/locationSlice';
import { EventBrowser } from './EventBrowser';
import { useNearbyEvents } from './useEventQueries';

const DEFAULT_RADIUS_KM = 10;

function NearbyEventList({ position }: { position: UserPosition }): ReactNode {
  const { t } = useTranslation();
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM);
  const [isChangingLocation, setIsChangingLocation] = useState(false);
  const [searchCenter, setSearchCenter] = useState<UserPosition | null>(null);
  const center = searchCenter ?? position;
  const query = useNearbyEvents(center, radiusKm);
  const pagingProps = usePagingProps(query);
  const widerRadiusKm = FINDER_RADII_KM.find(distance => distance > radiusKm);

  const emptyState = (
    <EmptyState
      icon="map-marker-radius-outline"
      title={t('events.nearby.emptyTitle')}
      message={t('events.nearby.emptyMessage', { radiusKm, dayCount: NEARBY_EVENTS_DAY_COUNT })}
      action={
        widerRadiusKm
          ? {
              label: t('events.nearby.widen', { radiusKm: widerRadiusKm }),
              onPress: () => setRadiusKm(widerRadiusKm),
            }
          : { label: t('location.chooseCity'), onPress: () => setIsChangingLocation(true) }
      }
    />
  );

  return (
    <>
      <Row isWrapping>
        <Chip
          role="button"
          icon="map-marker-outline"
          label={center.cityName ?? t('events.nearby.myLocation')}
          onPress={() => setIsChangingLocation(true)}
        />
        <FilterChip<number>
          label={t('events.nearby.distance')}
          options={FINDER_RADII_KM.map(value => ({
            value,
            label: t('events.nearby.within', { radiusKm: value }),
          }))}
          value={radiusKm}
          onChange={setRadiusKm}
        />
      </Row>
      <QueryView query={query} placeholder={<SplitViewPlaceholder listShape="rows" />}>
        {() => <EventBrowser {...pagingProps} emptyState={emptyState} />}
      </QueryView>
      {isChangingLocation && (
        <ChangeLocationSheet
          onSearchCenterChange={setSearchCenter}
          onClose={() => setIsChangingLocation(false)}
        />
      )}
    </>
  );
}

export function NearbyEvents(): ReactNode {
  const { t } = useTranslation();
  const position = usePosition();
  return position ? (
    <NearbyEventList position={position} />
  ) : (
    <ScrollArea>
      <LocationPrompt
        title={t('events.nearby.promptTitle')}
        message={t('events.nearby.promptMessage')}
      />
    </ScrollArea>
  );
}
