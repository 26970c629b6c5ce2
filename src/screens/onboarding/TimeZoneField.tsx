import { getTimeZoneCity, getZonedTime } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { TextButton } from '../../components/common/TextButton';
import { CityPickerSheet } from '../../components/location/CityPickerSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

interface TimeZoneRowProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
}

/** Shows a zone with its current time. The user changes it by choosing a city. */
export function TimeZoneRow({ timeZone, onChange }: TimeZoneRowProps): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(getZonedTime(useNow(), timeZone));
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  return (
    <>
      <ListRow
        icon="clock-outline"
        title={t('prayer.timeZoneNote', { city: getTimeZoneCity(timeZone) })}
        subtitle={t('onboarding.timeZone.currentTime', { time })}
        actions={
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('onboarding.timeZone.change')}
            onPress={() => setIsChoosingCity(true)}
          />
        }
      />
      {isChoosingCity && (
        <CityPickerSheet
          onSelect={city => onChange(city.timeZone)}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </>
  );
}
