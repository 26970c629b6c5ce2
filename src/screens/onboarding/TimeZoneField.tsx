import { getTimeZoneCity, getZonedTime } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { TextButton } from '../../components/common/TextButton';
import { FieldLayout } from '../../components/forms/FieldLayout';
import { CityPickerSheet } from '../../components/location/CityPickerSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';

interface TimeZoneFieldProps {
  timeZone: string;
  onChange: (timeZone: string) => void;
  hint?: string;
  errorMessage?: string;
  /** A further row of the same card. */
  children?: ReactNode;
}

/** Shows a zone with its current time. The user changes it by choosing a city. */
export function TimeZoneField({
  timeZone,
  onChange,
  hint,
  errorMessage,
  children,
}: TimeZoneFieldProps): ReactNode {
  const { t } = useTranslation();
  const time = useFormatters().formatTime(getZonedTime(useNow(), timeZone));
  const [isChoosingCity, setIsChoosingCity] = useState(false);

  return (
    <FieldLayout label={t('onboarding.timeZone.label')} hint={hint} errorMessage={errorMessage}>
      <RowGroup>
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
        {children}
      </RowGroup>
      {isChoosingCity && (
        <CityPickerSheet
          onSelect={city => onChange(city.timeZone)}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </FieldLayout>
  );
}
