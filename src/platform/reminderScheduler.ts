export interface ScheduledReminder {
  id: string;
  instant: Date;
  title: string;
  body: string;
}

/** `inexact` means that Android shows notifications but may deliver them late. */
export type ReminderPermission = 'granted' | 'inexact' | 'denied';

export interface ReminderScheduler {
  /** Never shows a prompt. */
  getPermission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Opens the system page on which the user can lift `permission`. */
  openSettings(permission: ReminderPermission): Promise<void>;
  /** Afterwards exactly `reminders` are scheduled. */
  replaceReminders(reminders: ScheduledReminder[], channelName: string): Promise<void>;
}
