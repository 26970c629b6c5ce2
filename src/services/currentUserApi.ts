import {
  buildPath,
  CURRENT_USER_PATHS,
  type CurrentUser,
  type FollowedOrganizations,
  type OrganizationSummary,
} from '@riwaq/core';
import { t } from 'i18next';
import {
  submitWrite,
  type OptimisticUpdate,
  type WriteThunk,
} from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';

export const currentUserApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['CurrentUser', 'Organization'] })
  .injectEndpoints({
    endpoints: build => ({
      getCurrentUser: build.query<CurrentUser, void>({
        query: () => CURRENT_USER_PATHS.currentUser,
        providesTags: ['CurrentUser'],
      }),
      getFollowedOrganizations: build.query<FollowedOrganizations, void>({
        query: () => CURRENT_USER_PATHS.follows,
        providesTags: ['Organization'],
      }),
    }),
  });

export const { useGetCurrentUserQuery, useGetFollowedOrganizationsQuery } = currentUserApi;

const { updateQueryData } = currentUserApi.util;

function addCachedFollow(organization: OrganizationSummary): OptimisticUpdate {
  return updateQueryData('getFollowedOrganizations', undefined, ({ items }) => {
    if (!items.some(item => item.id === organization.id)) {
      items.push(organization);
    }
  });
}

export function followOrganization(organization: OrganizationSummary): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(CURRENT_USER_PATHS.follow, { organizationId: organization.id }),
    label: t('sync.labels.follow', { name: organization.name }),
    invalidatedTags: ['Organization'],
    optimisticUpdates: [addCachedFollow(organization)],
  });
}

export function unfollowOrganization({ id, name }: OrganizationSummary): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(CURRENT_USER_PATHS.follow, { organizationId: id }),
    label: t('sync.labels.unfollow', { name }),
    invalidatedTags: ['CurrentUser', 'Organization'],
    optimisticUpdates: [
      updateQueryData('getFollowedOrganizations', undefined, follows => {
        follows.items = follows.items.filter(item => item.id !== id);
      }),
      updateQueryData('getCurrentUser', undefined, user => {
        if (user.homeMosqueId === id) {
          user.homeMosqueId = null;
        }
      }),
    ],
  });
}

export function setHomeMosque(mosque: OrganizationSummary): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: CURRENT_USER_PATHS.homeMosque,
    body: { organizationId: mosque.id },
    label: t('sync.labels.setHome', { name: mosque.name }),
    invalidatedTags: ['CurrentUser', 'Organization'],
    optimisticUpdates: [
      addCachedFollow(mosque),
      updateQueryData('getCurrentUser', undefined, user => {
        user.homeMosqueId = mosque.id;
      }),
    ],
  });
}
