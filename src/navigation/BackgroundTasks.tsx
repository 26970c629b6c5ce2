import { useReleaseNotice } from '../hooks/useReleaseNotice';
import { useInboxPolling } from '../hooks/useInbox';
import { useLanguageSync } from '../hooks/useLanguageSync';
import { usePurchaseSync } from '../hooks/usePurchaseSync';
import { usePushRegistration } from '../hooks/usePushRegistration';
import { useReminderScheduling } from '../screens/reminders/useReminderScheduling';

/** Runs the hooks that must be active on every screen. */
export function BackgroundTasks(): null {
  useReminderScheduling();
  useInboxPolling();
  usePushRegistration();
  useReleaseNotice();
  useLanguageSync();
  usePurchaseSync();
  return null;
}
