import { getEventStatus, isEventActive, type CommunityEvent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { Section } from '../../components/layout/Section';
import { LoadingPlaceholder, PlaceholderBlock } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { EventCarpoolsSection } from '../carpool/EventCarpoolsSection';
import { EventActions } from './EventActions';
import { EventBanner } from './EventBanner';
import { EventFacts } from './EventFacts';
import { EVENT_STATUS_TONES } from './EventStatusLabel';
import { useEvent } from './useEventQueries';

function EventContent({ event }: { event: CommunityEvent }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const now = useNow();
  const status = getEventStatus(event, now);

  return (
    <>
      <EventBanner event={event} />
      {status !== 'upcoming' && (
        <Notice tone={EVENT_STATUS_TONES[status]} message={t(`events.notices.${status}`)} />
      )}
      <EventActions event={event} />
      <EventFacts event={event} />
      {event.description ? (
        <Section title={t('events.about')}>
          <AppText selectable>{event.description}</AppText>
        </Section>
      ) : null}
      {isSignedIn && isEventActive(event, now) && <EventCarpoolsSection event={event} />}
    </>
  );
}

/** Scrolls by itself: it fills a screen on a phone and a pane when wide. */
export function EventDetail({ eventId }: { eventId: string }): ReactNode {
  const query = useEvent(eventId);
  const placeholder = (
    <LoadingPlaceholder>
      <PlaceholderBlock height={180} />
      <PlaceholderBlock height={48} />
      <PlaceholderBlock height={250} />
    </LoadingPlaceholder>
  );
  return (
    <ScrollArea onRefresh={query.refetch}>
      <QueryView query={query} placeholder={placeholder}>
        {event => <EventContent event={event} />}
      </QueryView>
    </ScrollArea>
  );
}
