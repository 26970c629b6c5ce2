import { isEventActive, toEventSchedule, type CommunityEvent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/layout/Flex';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useSharing } from '../../hooks/useSharing';
import { useAppServices } from '../../platform/appServices';
import { joinDetails } from '../../utils/joinDetails';
import { BookmarkButton } from './BookmarkButton';
import { useToggleEventMark } from './useToggleEventMark';

export function EventActions({ event }: { event: CommunityEvent }): ReactNode {
  const { t } = useTranslation();
  const { serverUrl } = useAppServices();
  const { shareText } = useSharing();
  const { formatDate, formatTime } = useFormatters();
  const toggleInterest = useToggleEventMark(event, 'interested');
  const isActive = isEventActive(event, useNow());

  function shareEvent(): Promise<void> {
    const { startDate, startTime } = toEventSchedule(event, event.timeZone);
    return shareText({
      text: joinDetails(
        event.title,
        event.organizationName,
        formatDate(startDate, 'weekdayDayMonth'),
        formatTime(startTime),
      ),
      url: `${serverUrl}/events/${event.id}`,
    });
  }

  return (
    <Row>
      <Button
        isExpanded
        variant={event.isInterested ? 'tinted' : 'primary'}
        icon={event.isInterested ? 'star' : 'star-outline'}
        label={event.isInterested ? t('events.isInterested') : t('events.interested')}
        isDisabled={!isActive && !event.isInterested}
        onPress={toggleInterest}
      />
      <BookmarkButton event={event} variant="outlined" />
      <IconButton icon="share-variant-outline" label={t('common.share')} onPress={shareEvent} />
    </Row>
  );
}
