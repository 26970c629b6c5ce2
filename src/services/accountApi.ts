import {
  ACCOUNT_PATHS,
  type AccountDeletionPreview,
  type AccountExport,
  type ChangeEmailInput,
  type ChangePasswordInput,
  type Language,
} from '@riwaq/core';
import type { AppThunk } from '../store/storeTypes';
import { signOut } from './authApi';
import { currentUserApi } from './currentUserApi';

const accountApi = currentUserApi.injectEndpoints({
  endpoints: build => ({
    getAccountDeletionPreview: build.query<AccountDeletionPreview, void>({
      query: () => ACCOUNT_PATHS.deletion,
      providesTags: ['CurrentUser'],
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetAccountDeletionPreviewQuery } = accountApi;

/** A thunk, not an RTK Query mutation, so that no password enters the store. */
function updateAccount(url: string, data: object): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.sendRequest({ method: 'PUT', url, data });
    dispatch(accountApi.util.invalidateTags(['CurrentUser']));
  };
}

export function changeAccountName(name: string): AppThunk {
  return updateAccount(ACCOUNT_PATHS.name, { name });
}

export function changeAccountLanguage(language: Language): AppThunk {
  return updateAccount(ACCOUNT_PATHS.language, { language });
}

export function changeAccountEmail(input: ChangeEmailInput): AppThunk {
  return updateAccount(ACCOUNT_PATHS.email, input);
}

export function changeAccountPassword(input: ChangePasswordInput): AppThunk {
  return updateAccount(ACCOUNT_PATHS.password, input);
}

export function deleteAccount(currentPassword: string): AppThunk {
  return async (dispatch, _getState, { httpClient }) => {
    await httpClient.sendRequest({
      method: 'POST',
      url: ACCOUNT_PATHS.deletion,
      data: { currentPassword },
    });
    await dispatch(signOut());
  };
}

/** Shares one JSON file with the server's records and those that only this device holds. */
export function exportAccountData(): AppThunk {
  return async (_dispatch, getState, { httpClient, services: { clock, sharing } }) => {
    const account = await httpClient.sendRequest<AccountExport>({ url: ACCOUNT_PATHS.export });
    const { quran, tasbih, settings, reminders, location, noticeDrafts } = getState();
    const content = {
      exportedAt: clock.getNow(),
      account,
      device: { quran, tasbih, settings, reminders, location, noticeDrafts },
    };
    await sharing.shareFile({
      name: 'riwaq-data.json',
      mimeType: 'application/json',
      blob: new Blob([JSON.stringify(content, null, 2)]),
    });
  };
}
