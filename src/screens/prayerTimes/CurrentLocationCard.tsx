import { calculateDistanceKm, type CalendarDate } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { ChangeLocationSheet } from '../../components/location/ChangeLocationSheet';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/usePosition';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import { joinDetails } from '../../utils/joinDetails';
import { TimetableCard } from './TimetableCard';
import { usePositionName } from './usePositionName';

/** Refers to the home mosque's times within 50 km of it, and shows calculated times beyond. */
export function CurrentLocationCard({ date }: { date: CalendarDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const position = usePosition();
  const positionName = usePositionName();
  const homeMosque = useHomeMosque();
  const travelTimetable = useTravelTimetable();
  const [isChangingLocation, setIsChangingLocation] = useState(false);

  const distanceText =
    position &&
    homeMosque &&
    t('prayer.distanceAway', {
      distance: formatDistance(calculateDistanceKm(position, homeMosque)),
    });
  const headerProps = {
    title: t('prayer.currentLocation'),
    icon: 'navigation-variant-outline',
    tone: 'info',
    onPress: () => setIsChangingLocation(true),
  } as const;

  return (
    <>
      {travelTimetable ? (
        <TimetableCard
          {...headerProps}
          isExpanded
          subtitle={joinDetails(positionName, distanceText)}
          timetable={travelTimetable}
          date={date}
        />
      ) : (
        <RowGroup>
          <ListRow
            {...headerProps}
            subtitle={
              position
                ? t('prayer.nearHome', { name: homeMosque?.name })
                : t('prayer.locationInvitation')
            }
          />
        </RowGroup>
      )}
      {isChangingLocation && <ChangeLocationSheet onClose={() => setIsChangingLocation(false)} />}
    </>
  );
}
