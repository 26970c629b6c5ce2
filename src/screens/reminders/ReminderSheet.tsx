import { mapPrayers, type Prayer, type ReminderSetting } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { ChipGroup } from '../../components/common/ChipGroup';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { FieldLayout } from '../../components/forms/FieldLayout';
import { Sheet } from '../../components/overlays/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { useAppServices } from '../../platform/appServices';
import { reminderPermissionChanged, reminderSettingsChanged } from '../../store/remindersSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';

const LEAD_MINUTES_OPTIONS = [5, 10, 15, 20, 30, 45];
const DEFAULT_LEAD_MINUTES = 15;

export function ReminderSheet({
  prayer,
  onClose,
}: {
  prayer: Prayer;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useAppServices();
  const dispatch = useAppDispatch();
  const setting = useAppSelector(state => state.reminders.settings[prayer]);
  const title = t('reminders.sheetTitle', { prayer: t(`prayer.names.${prayer}`) });
  const isBeforeIqamah = typeof setting === 'number';

  if (!reminderScheduler) {
    return (
      <Sheet title={title} onClose={onClose}>
        <EmptyState
          isCompact
          icon="cellphone"
          title={t('reminders.unsupported.title')}
          message={t('reminders.unsupported.message')}
        />
      </Sheet>
    );
  }

  const changeSetting = async (nextSetting: ReminderSetting): Promise<void> => {
    if (nextSetting !== 'off') {
      dispatch(reminderPermissionChanged(await reminderScheduler.requestPermission()));
    }
    dispatch(reminderSettingsChanged({ [prayer]: nextSetting }));
  };

  function applyToAllPrayers(): void {
    dispatch(reminderSettingsChanged(mapPrayers(() => setting)));
    onClose();
  }

  const footer = (
    <>
      <Button
        isExpanded
        variant="secondary"
        label={t('reminders.applyToAll')}
        onPress={applyToAllPrayers}
      />
      <Button isExpanded label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} subtitle={t('reminders.subtitle')} onClose={onClose} footer={footer}>
      <ReminderPermissionNotice />
      <RowGroup>
        <ListRow
          icon="bell-off-outline"
          tone="neutral"
          title={t('reminders.off')}
          selection={{ role: 'radio', isChecked: setting === 'off' }}
          onPress={() => changeSetting('off')}
        />
        <ListRow
          icon="bell-outline"
          title={t('reminders.atAdhan')}
          selection={{ role: 'radio', isChecked: setting === 'adhan' }}
          onPress={() => changeSetting('adhan')}
        />
        <ListRow
          icon="bell-ring-outline"
          tone="success"
          title={t('reminders.beforeIqamah')}
          selection={{ role: 'radio', isChecked: isBeforeIqamah }}
          onPress={() => changeSetting(DEFAULT_LEAD_MINUTES)}
        />
      </RowGroup>
      {isBeforeIqamah && (
        <FieldLayout label={t('reminders.leadTime')} hint={t('reminders.leadTimeHint')}>
          <ChipGroup
            accessibilityLabel={t('reminders.leadTime')}
            options={LEAD_MINUTES_OPTIONS.map(minutes => ({
              value: minutes,
              label: t('reminders.minutes', { minutes }),
            }))}
            value={setting}
            onChange={changeSetting}
          />
        </FieldLayout>
      )}
    </Sheet>
  );
}
