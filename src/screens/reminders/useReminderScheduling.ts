import { planPrayerReminders, type PlannedReminder, type PrayerCall } from '@riwaq/core';
import { t } from 'i18next';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { useFormatters, type Formatters } from '../../hooks/useFormatters';
import { useStoredDateRange } from '../../hooks/useStoredDateRange';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import { useAppServices } from '../../platform/appServices';
import type { ScheduledReminder } from '../../platform/reminderScheduler';
import { reminderPermissionChanged, selectHasReminders } from '../../store/remindersSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

/** The notification library refuses an instant that passes while it is being scheduled. */
const SCHEDULING_MARGIN_MS = 2000;

function describeCall({ prayer, kind, time }: PrayerCall, { formatTime }: Formatters): string {
  const values = { prayer: t(`prayer.names.${prayer}`), time: formatTime(time) };
  return kind === 'iqamah' && prayer !== 'jumuah'
    ? t('reminders.iqamahTitle', values)
    : t('reminders.prayerTitle', values);
}

function addReminderText(
  { id, instant, call }: PlannedReminder,
  sourceName: string,
  formatters: Formatters,
): ScheduledReminder {
  return call
    ? { id, instant, title: describeCall(call, formatters), body: sourceName }
    : { id, instant, title: t('reminders.openApp.title'), body: t('reminders.openApp.body') };
}

/** Reschedules at launch, on resume, and whenever the times, position or settings change. */
export function useReminderScheduling(): void {
  const { reminderScheduler, instanceCoordinator, clock } = useAppServices();
  const dispatch = useAppDispatch();
  const formatters = useFormatters();
  const homeMosque = useHomeMosque();
  const travelTimetable = useTravelTimetable();
  const settings = useAppSelector(state => state.reminders.settings);
  const hasReminders = useAppSelector(selectHasReminders);
  const storedEndDate = useStoredDateRange(homeMosque)?.endDate;

  useEffect(() => {
    function listReminders(): ScheduledReminder[] {
      const source = travelTimetable
        ? { name: t('reminders.travelSource'), timetable: travelTimetable }
        : homeMosque;
      if (!source || !hasReminders) {
        return [];
      }
      const { name, timetable } = source;
      const now = new Date(clock.getNow().getTime() + SCHEDULING_MARGIN_MS);
      const endDate = travelTimetable ? undefined : storedEndDate;
      return planPrayerReminders({ timetable, settings, now, endDate }).map(reminder =>
        addReminderText(reminder, name, formatters),
      );
    }

    async function rescheduleReminders(): Promise<void> {
      if (reminderScheduler) {
        const permission = await reminderScheduler.getPermission();
        dispatch(reminderPermissionChanged(permission));
        await reminderScheduler.replaceReminders(
          permission === 'denied' ? [] : listReminders(),
          t('reminders.title'),
        );
      }
    }

    function queueReschedule(): void {
      instanceCoordinator.runExclusive('reminders', rescheduleReminders).catch(console.error);
    }

    queueReschedule();
    const subscription = AppState.addEventListener(
      'change',
      appState => appState === 'active' && queueReschedule(),
    );
    return () => subscription.remove();
  }, [
    reminderScheduler,
    instanceCoordinator,
    clock,
    dispatch,
    formatters,
    homeMosque,
    travelTimetable,
    settings,
    hasReminders,
    storedEndDate,
  ]);
}
