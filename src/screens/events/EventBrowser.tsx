import { getLaterDate, getZonedDate, type CommunityEvent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Column } from '../../components/layout/Flex';
import { SplitView } from '../../components/layout/SplitView';
import { VirtualList, type VirtualListProps } from '../../components/lists/VirtualList';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { EventDetail } from './EventDetail';
import { EventRow } from './EventRow';

type EventBrowserProps = Omit<
  VirtualListProps<CommunityEvent>,
  'getKey' | 'renderItem' | 'appearance'
>;

/** Events under a heading for each day. When wide, the selected one is shown beside them. */
export function EventBrowser(listProps: EventBrowserProps): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const isWide = useIsWide();
  const now = useNow();
  const [selectedId, setSelectedId] = useState<string>();
  const { items: events } = listProps;
  const selectedEvent = events.find(event => event.id === selectedId) ?? events[0];

  function getHeading({ startsAt, endsAt, timeZone }: CommunityEvent): string {
    if (new Date(endsAt) <= now) {
      return t('events.periods.past');
    }
    const today = getZonedDate(now, timeZone);
    const startDate = getZonedDate(new Date(startsAt), timeZone);
    return formatRelativeDate(getLaterDate(startDate, today), today, 'weekdayDayMonth');
  }

  function renderEvent(event: CommunityEvent, index: number): ReactNode {
    const previousEvent = events[index - 1];
    const heading = getHeading(event);
    return (
      <Column gap={8}>
        {(!previousEvent || getHeading(previousEvent) !== heading) && (
          <AppText role="heading" aria-level={2} variant="heading">
            {heading}
          </AppText>
        )}
        <Card padding={0}>
          <EventRow
            hasHostLine
            event={event}
            isHighlighted={isWide && event === selectedEvent}
            onPress={isWide ? () => setSelectedId(event.id) : undefined}
          />
        </Card>
      </Column>
    );
  }

  const list = (
    <VirtualList
      {...listProps}
      appearance="cards"
      getKey={event => event.id}
      renderItem={renderEvent}
    />
  );
  if (!selectedEvent) {
    return list;
  }
  return (
    <SplitView
      list={list}
      detail={<EventDetail key={selectedEvent.id} eventId={selectedEvent.id} />}
    />
  );
}
