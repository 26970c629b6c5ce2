import type { ListingStatus, OrganizationListing } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ListRow } from '../../components/common/ListRow';
import { SearchField } from '../../components/common/SearchField';
import { StatusLabel } from '../../components/common/StatusLabel';
import { TextButton } from '../../components/common/TextButton';
import { Column, Row } from '../../components/layout/Flex';
import { HorizontalScroll } from '../../components/layout/HorizontalScroll';
import { DataTable, type TableColumn } from '../../components/lists/DataTable';
import { usePagingProps } from '../../components/lists/PagedList';
import { LoadingPlaceholder } from '../../components/states/LoadingPlaceholder';
import { NoMatchesState } from '../../components/states/NoMatchesState';
import { QueryView } from '../../components/states/QueryView';
import { ORGANIZATION_ICONS } from '../../constants/icons';
import type { Tone } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { Destination } from '../../navigation/routeTypes';
import { useSearchOrganizationListingsInfiniteQuery } from '../../services/operatorApi';
import { ListingStatusButton } from './ListingStatusButton';

const STATUS_FILTERS = [null, 'listed', 'unlisted', 'pending'] as const;
const STATUS_TONES: Record<ListingStatus, Tone> = {
  listed: 'success',
  unlisted: 'danger',
  pending: 'warning',
};

function ListingLabels({ listing }: { listing: OrganizationListing }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap={4} isWrapping style={{ flexShrink: 1 }}>
      <StatusLabel
        tone={STATUS_TONES[listing.listingStatus]}
        label={t(`onboarding.listingStatuses.${listing.listingStatus}`)}
      />
      {!listing.isClaimed && <StatusLabel label={t('onboarding.nearby.unclaimed')} />}
    </Row>
  );
}

/** An operator can open only the pages that are public. */
function findPageDestination({ id, listingStatus }: OrganizationListing): Destination | undefined {
  return listingStatus === 'listed'
    ? { screen: 'MosqueDetail', params: { organizationId: id } }
    : undefined;
}

function renderNameCell(listing: OrganizationListing): ReactNode {
  const destination = findPageDestination(listing);
  return destination ? (
    <Column style={{ flexShrink: 1 }}>
      <TextButton label={listing.name} to={destination} />
    </Column>
  ) : (
    listing.name
  );
}

function renderPhoneRow(listing: OrganizationListing): ReactNode {
  return (
    <ListRow
      icon={ORGANIZATION_ICONS[listing.type]}
      title={listing.name}
      subtitle={listing.address}
      to={findPageDestination(listing)}
      actions={<ListingStatusButton key={listing.id} listing={listing} />}
    >
      <ListingLabels listing={listing} />
    </ListRow>
  );
}

export function ListingTable(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [listingStatus, setListingStatus] = useState<ListingStatus | null>(null);
  const query = useSearchOrganizationListingsInfiniteQuery({
    query: useDebouncedValue(searchText.trim()),
    listingStatus: listingStatus ?? undefined,
  });
  const pagingProps = usePagingProps(query);

  const statusOptions = STATUS_FILTERS.map(value => ({
    value,
    label: value ? t(`onboarding.listingStatuses.${value}`) : t('common.all'),
  }));
  const columns: TableColumn<OrganizationListing>[] = [
    { title: t('profile.name'), flex: 3, renderCell: renderNameCell },
    {
      title: t('onboarding.operator.type'),
      renderCell: listing => t(`common.organizationTypes.${listing.type}`),
    },
    { title: t('profile.address'), flex: 3, renderCell: listing => listing.address },
    {
      title: t('team.columns.status'),
      flex: 2,
      renderCell: listing => <ListingLabels listing={listing} />,
    },
    {
      title: '',
      isEndAligned: true,
      renderCell: listing => <ListingStatusButton key={listing.id} listing={listing} />,
    },
  ];

  return (
    <>
      <SearchField
        value={searchText}
        onChange={setSearchText}
        placeholder={t('onboarding.operator.search')}
      />
      <HorizontalScroll>
        <ChipGroup
          accessibilityLabel={t('team.columns.status')}
          options={statusOptions}
          value={listingStatus}
          onChange={setListingStatus}
        />
      </HorizontalScroll>
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
        {() => (
          <DataTable
            {...pagingProps}
            columns={columns}
            getKey={listing => listing.id}
            renderPhoneRow={renderPhoneRow}
            emptyState={<NoMatchesState />}
          />
        )}
      </QueryView>
    </>
  );
}
