import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useAppServices } from '../../platform/appServices';
import { selectHasReminders } from '../../store/remindersSlice';
import { useAppSelector } from '../../store/storeHooks';

/** Renders nothing unless a reminder is on and the device blocks or delays it. */
export function ReminderPermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const { reminderScheduler } = useAppServices();
  const permission = useAppSelector(state => state.reminders.permission);
  const hasReminders = useAppSelector(selectHasReminders);

  if (!reminderScheduler || !hasReminders || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="bell-alert-outline"
      message={t(`reminders.permission.${permission}`)}
      action={{
        label: t('reminders.openSettings'),
        onPress: () => reminderScheduler.openSettings(permission),
      }}
    />
  );
}
