import type { CommunityEvent } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import type { TextButtonProps } from '../../components/common/TextButton';
import { Section } from '../../components/layout/Section';
import { usePagingProps } from '../../components/lists/PagedList';
import { QueryView } from '../../components/states/QueryView';
import { useListCarpoolsInfiniteQuery } from '../../services/carpoolApi';
import { ListingCard } from './ListingCard';
import { ListingSheet } from './ListingSheet';

const MAX_CARD_COUNT = 2;

export function EventCarpoolsSection({ event }: { event: CommunityEvent }): ReactNode {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const query = useListCarpoolsInfiniteQuery({ eventId: event.id });
  const { items: listings } = usePagingProps(query);
  const listLink: TextButtonProps = {
    label: t('carpool.seeAll'),
    to: { screen: 'Carpool', params: { eventId: event.id } },
  };

  return (
    <Section title={t('carpool.title')} action={listings.length > 0 ? listLink : undefined}>
      <QueryView isCompact query={query}>
        {() =>
          listings.length > 0 ? (
            listings
              .slice(0, MAX_CARD_COUNT)
              .map(listing => <ListingCard key={listing.id} listing={listing} />)
          ) : (
            <AppText color="secondary">{t('carpool.noneForEvent')}</AppText>
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="car-outline"
        label={t('carpool.add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <ListingSheet
          organizationId={event.organizationId}
          event={event}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
