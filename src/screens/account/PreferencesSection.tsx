import { LANGUAGES } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { useCalculationSettings } from '../../hooks/useCalculationSettings';
import { useFormatters } from '../../hooks/useFormatters';
import { settingsChanged } from '../../store/settingsSlice';
import { useAppDispatch } from '../../store/storeHooks';
import { joinDetails } from '../../utils/joinDetails';
import { PrayerSettingsSheet } from '../prayerTimes/PrayerSettingsSheet';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { language, timeFormat } = useFormatters();
  const { method } = useCalculationSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'prayer' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t('account.sections.preferences')}>
      <RowGroup>
        <ListRow
          icon="translate"
          tone="info"
          title={t('account.language')}
          subtitle={t(`account.languages.${language}`)}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="clock-outline"
          tone="success"
          title={t('account.prayerSettings')}
          subtitle={joinDetails(
            t(`prayer.methods.${method}`),
            t(`prayer.settings.timeFormats.${timeFormat}`),
          )}
          onPress={() => setOpenSheet('prayer')}
        />
      </RowGroup>
      {openSheet === 'language' && (
        <OptionSheet
          title={t('account.language')}
          options={LANGUAGES.map(value => ({ value, label: t(`account.languages.${value}`) }))}
          value={language}
          onSelect={value => dispatch(settingsChanged({ language: value }))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'prayer' && <PrayerSettingsSheet onClose={closeSheet} />}
    </Section>
  );
}
