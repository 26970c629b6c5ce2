import { skipToken } from '@reduxjs/toolkit/query';
import type { CarpoolFilter } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Column } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import type { HeaderAction } from '../../components/layout/ScreenHeader';
import { LIST_PANE_WIDTH, SplitView } from '../../components/layout/SplitView';
import { usePagingProps } from '../../components/lists/PagedList';
import { VirtualList } from '../../components/lists/VirtualList';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { SplitViewPlaceholder } from '../../components/states/SplitViewPlaceholder';
import { useIsWide } from '../../hooks/useIsWide';
import type { RouteScreenProps } from '../../navigation/routeTypes';
import { useListCarpoolsInfiniteQuery } from '../../services/carpoolApi';
import { useGetEventQuery } from '../../services/eventsApi';
import { CarpoolFilters } from './CarpoolFilters';
import { ListingCard } from './ListingCard';
import { ListingDetail } from './ListingDetail';
import { ListingSheet } from './ListingSheet';
import { useOrganizationOptions } from './useDestinationOptions';

const LIST_NAMES = ['all', 'offers', 'requests', 'own'] as const;
type ListName = (typeof LIST_NAMES)[number];

const LIST_FILTERS: Record<ListName, CarpoolFilter> = {
  all: {},
  offers: { direction: 'offer' },
  requests: { direction: 'request' },
  own: { isOwn: true },
};

export function CarpoolScreen({ route }: RouteScreenProps<'Carpool'>): ReactNode {
  const { eventId, organizationId } = route.params ?? {};
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [listName, setListName] = useState<ListName>('all');
  const [selectedId, setSelectedId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const { currentData: event } = useGetEventQuery(eventId ?? skipToken);
  const query = useListCarpoolsInfiniteQuery({
    ...LIST_FILTERS[listName],
    eventId,
    organizationId,
  });
  const pagingProps = usePagingProps(query);
  const selectedListing =
    pagingProps.items.find(({ id }) => id === selectedId) ?? pagingProps.items[0];
  const destinationId = event?.organizationId ?? organizationId;
  const hasDestination = useOrganizationOptions(undefined).length > 0 || Boolean(destinationId);
  const addAction: HeaderAction = {
    icon: 'plus',
    label: t('carpool.add'),
    onPress: () => setIsAdding(true),
  };

  const list = (
    <VirtualList
      {...pagingProps}
      appearance="cards"
      getKey={listing => listing.id}
      renderItem={listing => (
        <ListingCard
          listing={listing}
          isHighlighted={isWide && listing === selectedListing}
          onPress={isWide ? () => setSelectedId(listing.id) : undefined}
        />
      )}
      emptyState={
        <EmptyState
          icon="car-outline"
          title={t('carpool.emptyTitle')}
          message={hasDestination ? t('carpool.emptyMessage') : t('carpool.followFirst')}
          action={
            hasDestination ? addAction : { label: t('home.findMosques'), to: { screen: 'Mosques' } }
          }
        />
      }
    />
  );

  return (
    <Screen
      isScrollable={false}
      title={t('carpool.title')}
      subtitle={t('carpool.subtitle')}
      actions={hasDestination ? [{ ...addAction, isPrimary: true }] : []}
      toolbar={
        <Column gap={isWide ? 24 : 8} style={isWide && styles.wideToolbar}>
          <View style={isWide && styles.wideTabs}>
            <SegmentedControl
              accessibilityLabel={t('carpool.title')}
              options={LIST_NAMES.map(value => ({ value, label: t(`carpool.lists.${value}`) }))}
              value={listName}
              onChange={setListName}
            />
          </View>
          <Column isExpanded={isWide}>
            <CarpoolFilters organizationId={destinationId} eventId={eventId} />
          </Column>
        </Column>
      }
    >
      <QueryView query={query} placeholder={<SplitViewPlaceholder />}>
        {() =>
          selectedListing ? (
            <SplitView
              list={list}
              detail={<ListingDetail key={selectedListing.id} listingId={selectedListing.id} />}
            />
          ) : (
            list
          )
        }
      </QueryView>
      {isAdding && (
        <ListingSheet
          organizationId={destinationId}
          event={event}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideToolbar: { flexDirection: 'row' },
  wideTabs: { flex: 1, maxWidth: LIST_PANE_WIDTH },
});
