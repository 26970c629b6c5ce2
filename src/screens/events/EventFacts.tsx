import { calculateDistanceKm, getTimeZoneCity, type CommunityEvent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/usePosition';
import { joinDetails } from '../../utils/joinDetails';
import { openDirections } from '../../utils/openDirections';
import { useEventTimeTexts } from './useEventTimeTexts';

export function EventFacts({ event }: { event: CommunityEvent }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { dateText, rangeText } = useEventTimeTexts(event);
  const position = usePosition();
  const isInOtherTimeZone = position !== null && position.timeZone !== event.timeZone;

  return (
    <RowGroup>
      <ListRow
        icon="calendar-clock-outline"
        title={dateText}
        subtitle={joinDetails(
          rangeText,
          isInOtherTimeZone && t('events.localTime', { city: getTimeZoneCity(event.timeZone) }),
          event.isWeekly && t('events.weekly'),
        )}
      />
      <ListRow
        icon="map-marker-outline"
        tone="success"
        title={event.venue || event.organizationName}
        subtitle={joinDetails(
          !event.isOffSite && event.organizationAddress,
          position && formatDistance(calculateDistanceKm(position, event)),
        )}
        actions={
          <IconButton
            variant="tinted"
            icon="directions"
            label={t('events.directions')}
            onPress={() => openDirections(event)}
          />
        }
      />
      <ListRow
        icon="account-group-outline"
        tone="warning"
        title={t('events.interestedCount', { count: event.interestedCount })}
        subtitle={t('events.interestedHint')}
      />
      <ListRow
        icon="mosque-outline"
        tone="info"
        title={event.organizationName}
        subtitle={t('events.host')}
        to={{ screen: 'MosqueDetail', params: { organizationId: event.organizationId } }}
      />
    </RowGroup>
  );
}
