import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useAppServices } from '../../platform/appServices';
import type { ReminderScheduler } from '../../platform/reminderScheduler';
import { reminderPermissionChanged } from '../../store/remindersSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

/** Prayer reminders and pushes share the device's one notification permission. */
export function PushPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useAppServices();
  const dispatch = useAppDispatch();
  const isRefused = useAppSelector(state => state.reminders.permission === 'denied');

  async function enableNotifications(scheduler: ReminderScheduler): Promise<void> {
    const permission = await scheduler.requestPermission();
    dispatch(reminderPermissionChanged(permission));
    if (permission === 'denied') {
      await scheduler.openSettings(permission);
    }
  }

  if (!reminderScheduler || !isRefused) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      message={t('messages.settings.pushRefused')}
      action={{
        label: t('messages.settings.turnOn'),
        onPress: () => enableNotifications(reminderScheduler),
      }}
    />
  );
}
