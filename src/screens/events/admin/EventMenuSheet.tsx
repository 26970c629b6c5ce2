import { EVENT_SCOPES, isEventActive, type CommunityEvent, type EventScope } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Sheet } from '../../../components/overlays/Sheet';
import { useConfirmedWrite } from '../../../hooks/useConfirmedWrite';
import { useFormatters } from '../../../hooks/useFormatters';
import { useNow } from '../../../hooks/useNow';
import type { Destination } from '../../../navigation/routeTypes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { cancelEvent, deleteEvent } from '../../../services/eventAdminApi';

const REMOVALS = {
  cancel: { icon: 'calendar-remove-outline', createWrite: cancelEvent },
  delete: { icon: 'trash-can-outline', createWrite: deleteEvent },
} as const;

interface EventMenuSheetProps {
  event: CommunityEvent;
  onClose: () => void;
}

export function EventMenuSheet({ event, onClose }: EventMenuSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { navigateTo } = useAppNavigation();
  const sendConfirmedWrite = useConfirmedWrite();
  const isActive = isEventActive(event, useNow());
  const removal = isActive ? 'cancel' : 'delete';
  const scopes: readonly EventScope[] = event.isWeekly ? EVENT_SCOPES : ['occurrence'];
  const { id: eventId, organizationId } = event;

  const getRemovalLabel = (scope: EventScope): string =>
    t(`events.${removal}.${event.isWeekly ? scope : 'single'}`);

  function openScreen(destination: Destination): void {
    onClose();
    navigateTo(destination);
  }

  function requestRemoval(scope: EventScope): Promise<void> {
    return sendConfirmedWrite({
      title: t(`events.${removal}.title`, { title: event.title }),
      message: t(`events.${removal}.message`),
      confirmLabel: getRemovalLabel(scope),
      cancelLabel: t('events.manage.keep'),
      write: REMOVALS[removal].createWrite(event, scope),
      savedMessage: t(`events.${removal}.done`),
      onSent: onClose,
    });
  }

  return (
    <Sheet
      title={event.title}
      subtitle={formatInstant(event.startsAt, event.timeZone)}
      onClose={onClose}
    >
      <RowGroup>
        <ListRow
          icon={isActive ? 'pencil-outline' : 'content-copy'}
          title={isActive ? t('events.form.editTitle') : t('events.manage.scheduleAgain')}
          onPress={() => openScreen({ screen: 'EditEvent', params: { organizationId, eventId } })}
        />
        <ListRow
          icon="eye-outline"
          tone="info"
          title={t('events.manage.view')}
          onPress={() => openScreen({ screen: 'EventDetail', params: { eventId } })}
        />
      </RowGroup>
      <RowGroup>
        {scopes.map(scope => (
          <ListRow
            key={scope}
            icon={REMOVALS[removal].icon}
            tone="danger"
            title={getRemovalLabel(scope)}
            onPress={() => requestRemoval(scope)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
