import type { Coordinates } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSnackbar } from '../../hooks/useOverlays';
import { usePosition } from '../../hooks/usePosition';
import { useAppServices } from '../../platform/appServices';
import type { MapMarker } from '../../platform/streetMap';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../layout/Flex';
import { CityPickerSheet } from '../location/CityPickerSheet';
import { AreaMap } from './AreaMap';

const RADIUS_KM = { min: 0.25, initial: 1, max: 64 };
const ZOOM_FACTOR = 4;
const NO_INSETS = { top: 0, bottom: 0 };

interface PositionPickerProps {
  value: Coordinates | null;
  onChange: (coordinates: Coordinates) => void;
}

/** Sets a pin by a press on the map, the device's position or a city. */
export function PositionPicker({ value, onChange }: PositionPickerProps): ReactNode {
  const { t } = useTranslation();
  const { location } = useAppServices();
  const showSnackbar = useSnackbar();
  const userPosition = usePosition();
  const [fixedCenter, setFixedCenter] = useState<Coordinates | null>(null);
  const [radiusKm, setRadiusKm] = useState(RADIUS_KM.initial);
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  const center = fixedCenter ?? value ?? userPosition;
  const pin: MapMarker | null = value && {
    ...value,
    id: 'pin',
    icon: 'map-marker',
    accessibilityLabel: t('finder.picker.pin'),
    isSelected: true,
  };

  function movePin(coordinates: Coordinates): void {
    // Otherwise the map would follow `value`, and shift after every press.
    setFixedCenter(center);
    onChange(coordinates);
  }

  function moveMapAndPin({ latitude, longitude }: Coordinates): void {
    setFixedCenter(null);
    onChange({ latitude, longitude });
  }

  function zoomAroundPin(nextRadiusKm: number): void {
    setFixedCenter(null);
    setRadiusKm(nextRadiusKm);
  }

  async function moveToDevice(): Promise<void> {
    const result = await location.requestPosition();
    if (result.status === 'found') {
      moveMapAndPin(result.coordinates);
    } else {
      showSnackbar({ message: t(`location.${result.status}.message`), isError: true });
    }
  }

  return (
    <Column gap={8}>
      {center && (
        <Card padding={8} gap={8} accessibilityLabel={t('finder.map.title')} style={styles.map}>
          <AreaMap
            center={center}
            radiusKm={radiusKm}
            insets={NO_INSETS}
            markers={pin ? [pin] : []}
            onPress={movePin}
          />
          <IconButton
            icon="plus"
            label={t('finder.picker.zoomIn')}
            isDisabled={radiusKm <= RADIUS_KM.min}
            onPress={() => zoomAroundPin(radiusKm / ZOOM_FACTOR)}
          />
          <IconButton
            icon="minus"
            label={t('finder.picker.zoomOut')}
            isDisabled={radiusKm >= RADIUS_KM.max}
            onPress={() => zoomAroundPin(radiusKm * ZOOM_FACTOR)}
          />
        </Card>
      )}
      <AppText variant="caption" color="secondary">
        {center ? t('finder.picker.pressHint') : t('finder.picker.startHint')}
      </AppText>
      <Row isWrapping>
        <Button
          isCompact
          isExpanded
          variant="secondary"
          icon="crosshairs-gps"
          label={t('location.useDevice')}
          onPress={moveToDevice}
        />
        <Button
          isCompact
          isExpanded
          variant="secondary"
          icon="earth"
          label={t('location.chooseCity')}
          onPress={() => setIsChoosingCity(true)}
        />
      </Row>
      {isChoosingCity && (
        <CityPickerSheet onSelect={moveMapAndPin} onClose={() => setIsChoosingCity(false)} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, alignItems: 'flex-end' },
});
