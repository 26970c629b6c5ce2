import { skipToken } from '@reduxjs/toolkit/query';
import type { CommunityEvent } from '@riwaq/core';
import { useCurrentUser, useFollowedOrganizations } from '../../hooks/useCurrentUser';
import type { Formatters } from '../../hooks/useFormatters';
import { useGetEventQuery } from '../../services/eventsApi';
import { useGetOrganizationQuery } from '../../services/organizationsApi';
import type { Option } from '../../types/option';
import { useUpcomingEvents } from '../events/useEventQueries';

/** The organizations that the user follows or belongs to, and `selectedId` in any case. */
export function useOrganizationOptions(selectedId: string | undefined): Option<string>[] {
  const followedOrganizations = useFollowedOrganizations();
  const memberships = useCurrentUser()?.memberships ?? [];
  const namesById = new Map([
    ...followedOrganizations.map(({ id, name }) => [id, name] as const),
    ...memberships.map(
      ({ organizationId, organizationName }) => [organizationId, organizationName] as const,
    ),
  ]);
  const { currentData: selected } = useGetOrganizationQuery(
    selectedId && !namesById.has(selectedId) ? selectedId : skipToken,
  );
  if (selected) {
    namesById.set(selected.id, selected.name);
  }
  return [...namesById].map(([value, label]) => ({ value, label }));
}

/** The organization's next events, and `selectedId` in any case. */
export function useEventChoices(
  organizationId: string | undefined,
  selectedId: string | null | undefined,
): CommunityEvent[] {
  const events =
    useUpcomingEvents(organizationId).currentData?.pages.flatMap(page => page.items) ?? [];
  const { currentData: selected } = useGetEventQuery(selectedId ?? skipToken);
  return selected && !events.some(event => event.id === selected.id)
    ? [selected, ...events]
    : events;
}

export function toEventOption(
  event: CommunityEvent,
  { formatInstant }: Formatters,
): Option<string> {
  return {
    value: event.id,
    label: event.title,
    description: formatInstant(event.startsAt, event.timeZone),
  };
}
