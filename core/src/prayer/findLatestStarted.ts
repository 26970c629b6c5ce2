import type { CalendarDate } from '../time/calendarDate';

/** The item with the latest `startDate` that is on or before `date`. */
export function findLatestStarted<Item extends { startDate: CalendarDate }>(
  items: Item[],
  date: CalendarDate,
): Item | undefined {
  let latestItem: Item | undefined;
  for (const item of items) {
    if (item.startDate <= date && (!latestItem || item.startDate > latestItem.startDate)) {
      latestItem = item;
    }
  }
  return latestItem;
}
