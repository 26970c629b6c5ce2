import {
  buildPath,
  EVENT_PATHS,
  type CommunityEvent,
  type EventInput,
  type EventScope,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';

export function saveEvent(organizationId: string, eventId: string, input: EventInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(EVENT_PATHS.managedEvent, { organizationId, eventId }),
    body: input,
    label: t('events.writes.save', { title: input.title }),
    invalidatedTags: ['Event'],
  });
}

export function cancelEvent(
  { id, organizationId, title }: CommunityEvent,
  scope: EventScope,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(EVENT_PATHS.cancellation, { organizationId, eventId: id }),
    body: { scope },
    label: t('events.writes.cancel', { title }),
    invalidatedTags: ['Event'],
  });
}

export function deleteEvent(
  { id, organizationId, title }: CommunityEvent,
  scope: EventScope,
): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: `${buildPath(EVENT_PATHS.managedEvent, { organizationId, eventId: id })}?scope=${scope}`,
    label: t('events.writes.delete', { title }),
    invalidatedTags: ['Event'],
  });
}
