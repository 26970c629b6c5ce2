import { useReminderScheduling } from '../screens/reminders/useReminderScheduling';

/** Runs the hooks that must be active on every screen. */
export function BackgroundTasks(): null {
  useReminderScheduling();
  return null;
}
