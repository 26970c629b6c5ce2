export * from './planPrayerReminders';
