import {
  calculateDistanceKm,
  getEventStatus,
  getZonedDate,
  isEventActive,
  type CommunityEvent,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { DateTile } from '../../components/common/DateTile';
import { ListRow } from '../../components/common/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { joinDetails } from '../../utils/joinDetails';
import { BookmarkButton } from './BookmarkButton';
import { EventStatusLabel } from './EventStatusLabel';
import { useEventTimeTexts } from './useEventTimeTexts';

interface EventRowProps {
  event: CommunityEvent;
  /** Adds a line with the organization and the distance. */
  hasHostLine?: boolean;
  isHighlighted?: boolean;
  /** Replaces the link to the event. */
  onPress?: () => void;
  /** Replaces the bookmark button. */
  actions?: ReactNode;
}

export function EventRow({
  event,
  hasHostLine = false,
  isHighlighted,
  onPress,
  actions = <BookmarkButton event={event} variant="plain" />,
}: EventRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { startText } = useEventTimeTexts(event);
  const position = usePosition();
  const now = useNow();
  const status = getEventStatus(event, now);

  return (
    <ListRow
      title={event.title}
      subtitle={joinDetails(
        startText,
        event.venue,
        event.interestedCount > 0 && t('events.interestedCount', { count: event.interestedCount }),
      )}
      leading={
        <DateTile
          date={getZonedDate(new Date(event.startsAt), event.timeZone)}
          tone={isEventActive(event, now) ? 'primary' : 'neutral'}
        />
      }
      actions={actions}
      isHighlighted={isHighlighted}
      onPress={onPress}
      to={onPress ? undefined : { screen: 'EventDetail', params: { eventId: event.id } }}
    >
      {hasHostLine && (
        <AppText variant="caption" color="secondary" numberOfLines={2}>
          {joinDetails(
            event.organizationName,
            position && formatDistance(calculateDistanceKm(position, event)),
          )}
        </AppText>
      )}
      {status !== 'upcoming' && <EventStatusLabel status={status} />}
    </ListRow>
  );
}
