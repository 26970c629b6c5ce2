import { removeInvisibleCharacters } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../platform/appServices';
import { useAppDispatch } from '../store/storeHooks';
import { useSnackbar } from './useOverlays';

const EXPORT_TIMEOUT_MS = 60_000;
const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' };

interface FileExport {
  /** An API path. */
  path: string;
  params?: object;
  /** Without an extension. */
  name: string;
  format: keyof typeof MIME_TYPES;
}

interface SharingActions {
  shareText(content: { text: string; url?: string }): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Fetches a file from the API, then shares it on a phone or saves it in a browser. */
  exportFile(fileExport: FileExport): Promise<void>;
}

export function useSharing(): SharingActions {
  const { t } = useTranslation();
  const { sharing } = useAppServices();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return {
    async shareText(content) {
      if ((await sharing.shareText(content)) === 'copied') {
        showSnackbar({ message: content.url ? t('common.linkCopied') : t('common.copied') });
      }
    },
    async copyText(text) {
      await sharing.copyText(text);
      showSnackbar({ message: t('common.copied') });
    },
    async exportFile({ path, params, name, format }) {
      const blob = await dispatch((_dispatch, _getState, { httpClient }) =>
        httpClient.sendRequest<Blob>({
          url: path,
          params,
          responseType: 'blob',
          timeout: EXPORT_TIMEOUT_MS,
        }),
      );
      await sharing.shareFile({
        name: `${removeInvisibleCharacters(name).replace(/[\\/:*?"<>|]/g, '-')}.${format}`,
        mimeType: MIME_TYPES[format],
        blob,
      });
    },
  };
}
