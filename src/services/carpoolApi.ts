import {
  buildPath,
  CARPOOL_PATHS,
  type CarpoolDecision,
  type CarpoolFilter,
  type CarpoolListing,
  type CarpoolListingDetail,
  type CarpoolListingInput,
  type CarpoolOffer,
  type CarpoolOfferInput,
  type Page,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

// Every reply and decision by another person sends a message, which invalidates InboxPages.
const CARPOOL_TAGS = ['Carpool', 'InboxPages'];

const carpoolApi = baseApi.enhanceEndpoints({ addTagTypes: CARPOOL_TAGS }).injectEndpoints({
  endpoints: build => ({
    listCarpools: build.infiniteQuery<Page<CarpoolListing>, CarpoolFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: CARPOOL_PATHS.listings,
        params: { ...filter, cursor },
      }),
      providesTags: CARPOOL_TAGS,
    }),
    getCarpool: build.query<CarpoolListingDetail, string>({
      query: listingId => buildPath(CARPOOL_PATHS.listing, { listingId }),
      providesTags: CARPOOL_TAGS,
    }),
  }),
});

export const { useListCarpoolsInfiniteQuery, useGetCarpoolQuery } = carpoolApi;

// The server decides every write below, so none of them has an optimistic update.

export function saveListing(listingId: string, input: CarpoolListingInput): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(CARPOOL_PATHS.listing, { listingId }),
    body: input,
    label: t('carpool.writes.save', { origin: input.origin }),
    invalidatedTags: ['Carpool'],
  });
}

export function deleteListing({ id, origin }: CarpoolListing): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(CARPOOL_PATHS.listing, { listingId: id }),
    label: t('carpool.writes.delete', { origin }),
    invalidatedTags: ['Carpool'],
  });
}

export function setListingClosure({ id, origin }: CarpoolListing, isClosed: boolean): WriteThunk {
  return submitWrite({
    method: isClosed ? 'PUT' : 'DELETE',
    path: buildPath(CARPOOL_PATHS.closure, { listingId: id }),
    label: t(`carpool.writes.${isClosed ? 'close' : 'reopen'}`, { origin }),
    invalidatedTags: ['Carpool'],
  });
}

export function saveOffer(
  listing: CarpoolListing,
  offerId: string,
  input: CarpoolOfferInput,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(CARPOOL_PATHS.offer, { listingId: listing.id, offerId }),
    body: input,
    label: t('carpool.writes.reply', { name: listing.ownerName }),
    invalidatedTags: ['Carpool'],
  });
}

export function decideOffer(
  listingId: string,
  offer: CarpoolOffer,
  status: CarpoolDecision,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(CARPOOL_PATHS.offerStatus, { listingId, offerId: offer.id }),
    body: { status },
    label: t(`carpool.writes.${status}`, { name: offer.authorName }),
    invalidatedTags: ['Carpool'],
  });
}
