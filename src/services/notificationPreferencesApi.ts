import {
  buildPath,
  MESSAGE_PATHS,
  type MessageChannel,
  type NotificationPreference,
  type NotificationPreferences,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi } from './baseApi';

const notificationPreferencesApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['NotificationPreferences', 'Organization'] })
  .injectEndpoints({
    endpoints: build => ({
      getNotificationPreferences: build.query<NotificationPreferences, void>({
        query: () => MESSAGE_PATHS.preferences,
        providesTags: ['NotificationPreferences', 'Organization'],
      }),
    }),
  });

export const { useGetNotificationPreferencesQuery } = notificationPreferencesApi;

const { updateQueryData } = notificationPreferencesApi.util;

export function setChannelEnabled(
  { organizationId, organizationName, mutedChannels }: NotificationPreference,
  channel: MessageChannel,
  isEnabled: boolean,
): WriteThunk {
  const otherChannels = mutedChannels.filter(mutedChannel => mutedChannel !== channel);
  return submitWrite({
    method: 'PUT',
    path: buildPath(MESSAGE_PATHS.preference, { organizationId, channel }),
    body: { isEnabled },
    label: t('messages.writes.preference', { name: organizationName }),
    invalidatedTags: ['NotificationPreferences'],
    optimisticUpdates: [
      updateQueryData('getNotificationPreferences', undefined, ({ items }) => {
        const preference = items.find(item => item.organizationId === organizationId);
        if (preference) {
          preference.mutedChannels = isEnabled ? otherChannels : [...otherChannels, channel];
        }
      }),
    ],
  });
}
