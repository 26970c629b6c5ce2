import { PRAYERS, type Prayer, type ReminderSetting } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/layout/Section';
import { PrayerArch } from '../../components/prayer/PrayerArch';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { usePosition } from '../../hooks/usePosition';
import { useAppServices } from '../../platform/appServices';
import { useAppSelector } from '../../store/storeHooks';
import { ReminderSheet } from './ReminderSheet';

/** Renders nothing in a browser, or without a home mosque or a position to take the times from. */
export function RemindersSection(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useAppServices();
  const homeMosque = useHomeMosque();
  const position = usePosition();
  const settings = useAppSelector(state => state.reminders.settings);
  const [editedPrayer, setEditedPrayer] = useState<Prayer | null>(null);

  function describeSetting(setting: ReminderSetting): string {
    if (typeof setting === 'number') {
      return t('reminders.minutesBeforeIqamah', { minutes: setting });
    }
    return setting === 'adhan' ? t('reminders.atAdhan') : t('reminders.off');
  }

  if (!reminderScheduler || !(homeMosque ?? position)) {
    return null;
  }
  return (
    <Section title={t('reminders.title')}>
      <RowGroup>
        {PRAYERS.map(prayer => (
          <ListRow
            key={prayer}
            leading={<PrayerArch name={prayer} width={36} />}
            title={t(`prayer.names.${prayer}`)}
            subtitle={describeSetting(settings[prayer])}
            onPress={() => setEditedPrayer(prayer)}
          />
        ))}
      </RowGroup>
      {editedPrayer && (
        <ReminderSheet prayer={editedPrayer} onClose={() => setEditedPrayer(null)} />
      )}
    </Section>
  );
}
