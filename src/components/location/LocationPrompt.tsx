import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { LocationFailure } from '../../platform/locationProvider';
import { locateDevice } from '../../store/locationThunks';
import { useAppDispatch } from '../../store/storeHooks';
import { EmptyState } from '../states/EmptyState';
import { ChangeLocationSheet } from './ChangeLocationSheet';

interface LocationPromptProps {
  title: string;
  /** Says what the position is used for. */
  message: string;
  isCompact?: boolean;
}

/** Explains the location request before it is made, and offers a city when it fails. */
export function LocationPrompt({ title, message, isCompact }: LocationPromptProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  async function requestDevicePosition(): Promise<void> {
    const { status } = await dispatch(locateDevice());
    setFailure(status === 'found' ? null : status);
  }

  const cityAction = { label: t('location.chooseCity'), onPress: () => setIsChoosingCity(true) };
  return (
    <>
      {failure ? (
        <EmptyState
          isCompact={isCompact}
          icon="map-marker-off-outline"
          title={t(`location.${failure}.title`)}
          message={t(`location.${failure}.message`)}
          action={cityAction}
          secondaryAction={{ label: t('common.retry'), onPress: requestDevicePosition }}
        />
      ) : (
        <EmptyState
          isCompact={isCompact}
          icon="map-marker-radius-outline"
          title={title}
          message={message}
          action={{
            label: t('location.useDevice'),
            icon: 'crosshairs-gps',
            onPress: requestDevicePosition,
          }}
          secondaryAction={cityAction}
        />
      )}
      {isChoosingCity && <ChangeLocationSheet onClose={() => setIsChoosingCity(false)} />}
    </>
  );
}
