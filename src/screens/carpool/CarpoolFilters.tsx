import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChip } from '../../components/common/FilterChip';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import type { CarpoolDestination } from '../../navigation/routes/carpoolRoutes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { toEventOption, useEventChoices, useOrganizationOptions } from './useDestinationOptions';

/** The filters are kept in the route's parameters, so that a filtered list has its own URL. */
export function CarpoolFilters({ organizationId, eventId }: CarpoolDestination): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { setParams } = useAppNavigation();
  const homeMosqueId = useHomeMosque()?.id;
  const organizationOptions = useOrganizationOptions(organizationId);
  const events = useEventChoices(
    organizationId ?? homeMosqueId ?? organizationOptions[0]?.value,
    eventId,
  );

  return (
    <HorizontalScroll>
      <FilterChip
        label={t('carpool.filters.mosque')}
        options={[{ value: null, label: t('carpool.filters.allMosques') }, ...organizationOptions]}
        value={organizationId ?? null}
        onChange={value => setParams({ organizationId: value ?? undefined, eventId: undefined })}
      />
      <FilterChip
        label={t('events.event')}
        options={[
          { value: null, label: t('carpool.filters.allEvents') },
          ...events.map(event => toEventOption(event, formatters)),
        ]}
        value={eventId ?? null}
        onChange={value => setParams({ eventId: value ?? undefined })}
      />
    </HorizontalScroll>
  );
}
