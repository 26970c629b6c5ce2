import type { CommunityEvent, Page } from '@riwaq/core';
import { createPage } from '../../http/pagination';

export function createEventPage(events: CommunityEvent[]): Page<CommunityEvent> {
  return createPage(events, event => [event.startsAt, event.id]);
}
