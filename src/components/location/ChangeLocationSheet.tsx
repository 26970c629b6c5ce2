import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useOverlays';
import { chooseCity, locateDevice } from '../../store/locationThunks';
import { useAppDispatch } from '../../store/storeHooks';
import { Button } from '../common/Button';
import { CityPickerSheet } from './CityPickerSheet';

/** Sets the user's position to a city or back to the device's. */
export function ChangeLocationSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  async function requestDevicePosition(): Promise<void> {
    const { status } = await dispatch(locateDevice());
    if (status === 'found') {
      onClose();
    } else {
      showSnackbar({ message: t(`location.${status}.message`), isError: true });
    }
  }

  return (
    <CityPickerSheet
      onClose={onClose}
      onSelect={city => dispatch(chooseCity(city))}
      footer={
        <Button
          isExpanded
          variant="tinted"
          icon="crosshairs-gps"
          label={t('location.useDevice')}
          onPress={requestDevicePosition}
        />
      }
    />
  );
}
