import { LIGHT_PALETTE, systemClock } from '@riwaq/core';
import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';
import type { ReminderPermission, ReminderScheduler } from '../reminderScheduler';

const CHANNEL_ID = 'prayer-reminders';

// The library warns unless a handler is set. A press opens the app without one.
notifee.onBackgroundEvent(async () => undefined);

function toPermission({ authorizationStatus, android }: NotificationSettings): ReminderPermission {
  if (authorizationStatus < AuthorizationStatus.AUTHORIZED) {
    return 'denied';
  }
  return android.alarm === AndroidNotificationSetting.DISABLED ? 'inexact' : 'granted';
}

async function getPermission(): Promise<ReminderPermission> {
  return toPermission(await notifee.getNotificationSettings());
}

export const nativeReminderScheduler: ReminderScheduler = {
  getPermission,
  requestPermission: async () => toPermission(await notifee.requestPermission()),

  openSettings(permission) {
    if (Platform.OS === 'ios') {
      return Linking.openSettings();
    }
    return permission === 'inexact'
      ? notifee.openAlarmPermissionSettings()
      : notifee.openNotificationSettings();
  },

  async replaceReminders(reminders, channelName) {
    // Scheduling an id again replaces it, so an interruption here loses no reminder.
    const scheduledIds = await notifee.getTriggerNotificationIds();
    for (const staleId of scheduledIds.filter(
      id => !reminders.some(reminder => reminder.id === id),
    )) {
      await notifee.cancelTriggerNotification(staleId);
    }

    const channelId = await notifee.createChannel({
      id: CHANNEL_ID,
      name: channelName,
      importance: AndroidImportance.HIGH,
      sound: 'default',
    });
    // The library's default is an exact alarm, or an inexact one without that permission.
    for (const { instant, ...content } of reminders) {
      // A reminder can fall due during this loop, and the library rejects a past timestamp.
      if (instant <= systemClock.getNow()) {
        continue;
      }
      await notifee.createTriggerNotification(
        {
          ...content,
          android: {
            channelId,
            smallIcon: 'ic_notification',
            color: LIGHT_PALETTE.primary,
            pressAction: { id: 'default' },
          },
          ios: { sound: 'default' },
        },
        {
          type: TriggerType.TIMESTAMP,
          timestamp: instant.getTime(),
        },
      );
    }
  },
};
