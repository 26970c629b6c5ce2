import type { City } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useOverlays';
import { usePosition } from '../../hooks/usePosition';
import { positionChanged, type UserPosition } from '../../store/locationSlice';
import { locateDevice } from '../../store/locationThunks';
import { useAppDispatch } from '../../store/storeHooks';
import { Button } from '../common/Button';
import { CityPickerSheet } from './CityPickerSheet';

interface ChangeLocationSheetProps {
  /**
   * For a search. While the device gives the user's position, a chosen city is passed here and the
   * position stays, so that looking at another city moves neither the qibla nor the reminders.
   * Null returns the search to the user's position.
   */
  onSearchCenterChange?: (center: UserPosition | null) => void;
  onClose: () => void;
}

/** Sets the user's position to a city or back to the device's. */
export function ChangeLocationSheet({
  onSearchCenterChange,
  onClose,
}: ChangeLocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const hasDevicePosition = usePosition()?.cityName === null;

  function selectCity({ latitude, longitude, timeZone, name }: City): void {
    const cityPosition = { latitude, longitude, timeZone, cityName: name };
    if (onSearchCenterChange && hasDevicePosition) {
      onSearchCenterChange(cityPosition);
    } else {
      dispatch(positionChanged(cityPosition));
      onSearchCenterChange?.(null);
    }
  }

  async function requestDevicePosition(): Promise<void> {
    const { status } = await dispatch(locateDevice());
    if (status === 'found') {
      onSearchCenterChange?.(null);
      onClose();
    } else {
      showSnackbar({ message: t(`location.${status}.message`), isError: true });
    }
  }

  return (
    <CityPickerSheet
      onClose={onClose}
      onSelect={selectCity}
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
