import { getEventStatus, isEventActive, type CommunityEvent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Column } from '../../components/layout/Flex';
import { Grid } from '../../components/layout/Grid';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { Section } from '../../components/layout/Section';
import { BlocksPlaceholder } from '../../components/states/BlocksPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useNow';
import { EventCarpoolsSection } from '../carpool/EventCarpoolsSection';
import { EventActions } from './EventActions';
import { EventBanner } from './EventBanner';
import { EventFacts } from './EventFacts';
import { EVENT_STATUS_TONES } from './EventStatusLabel';
import { useEvent } from './useEventQueries';

interface EventLayoutProps {
  /** Puts the actions and facts beside the description. */
  hasTwoColumns?: boolean;
}

function EventContent({
  event,
  hasTwoColumns,
}: EventLayoutProps & { event: CommunityEvent }): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const now = useNow();
  const status = getEventStatus(event, now);

  return (
    <>
      <EventBanner event={event} isLarge={hasTwoColumns} />
      {status !== 'upcoming' && (
        <Notice tone={EVENT_STATUS_TONES[status]} message={t(`events.notices.${status}`)} />
      )}
      <Grid columnCount={hasTwoColumns ? 2 : 1} gap={hasTwoColumns ? 24 : 12}>
        <Column>
          <EventActions event={event} />
          <EventFacts event={event} />
        </Column>
        <Column>
          {event.description ? (
            <Section title={t('events.about')}>
              <AppText selectable>{event.description}</AppText>
            </Section>
          ) : null}
          {isSignedIn && isEventActive(event, now) && <EventCarpoolsSection event={event} />}
        </Column>
      </Grid>
    </>
  );
}

/** Scrolls by itself: it fills a screen on a phone and a pane when wide. */
export function EventDetail({
  eventId,
  hasTwoColumns,
}: EventLayoutProps & { eventId: string }): ReactNode {
  const query = useEvent(eventId);
  return (
    <ScrollArea onRefresh={query.refetch}>
      <QueryView query={query} placeholder={<BlocksPlaceholder heights={[180, 48, 250]} />}>
        {event => <EventContent event={event} hasTwoColumns={hasTwoColumns} />}
      </QueryView>
    </ScrollArea>
  );
}
