import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppServices } from '../platform/appServices';
import { useSnackbar } from './useOverlays';

/** Offers a reload, instead of forcing one, when a browser has downloaded a newer release. */
export function useReleaseNotice(): void {
  const { t } = useTranslation();
  const { browserTab } = useAppServices();
  const showSnackbar = useSnackbar();

  useEffect(
    () =>
      browserTab?.subscribeToReleases(() =>
        showSnackbar({
          message: t('navigation.newRelease'),
          action: { label: t('navigation.reload'), onPress: browserTab.reload },
        }),
      ),
    [browserTab, showSnackbar, t],
  );
}
