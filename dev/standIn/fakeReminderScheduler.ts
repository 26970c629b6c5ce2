import type {
  ReminderPermission,
  ReminderScheduler,
  ScheduledReminder,
} from '../../src/platform/reminderScheduler';

export interface FakeReminderScheduler extends ReminderScheduler {
  permission: ReminderPermission;
  scheduledReminders: ScheduledReminder[];
}

export function createFakeReminderScheduler(): FakeReminderScheduler {
  const scheduler: FakeReminderScheduler = {
    permission: 'granted',
    scheduledReminders: [],
    getPermission: async () => scheduler.permission,
    requestPermission: async () => scheduler.permission,
    openSettings: async () => undefined,
    async replaceReminders(reminders) {
      scheduler.scheduledReminders = reminders;
    },
  };
  return scheduler;
}
