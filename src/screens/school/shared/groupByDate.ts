import type { CalendarDate } from '@riwaq/core';

export interface DateGroup<Item> {
  date: CalendarDate;
  items: Item[];
}

/** Keeps the order of `items`, which are sorted by date. */
export function groupByDate<Item>(
  items: readonly Item[],
  getDate: (item: Item) => CalendarDate,
): DateGroup<Item>[] {
  const groups: DateGroup<Item>[] = [];
  for (const item of items) {
    const date = getDate(item);
    const lastGroup = groups.at(-1);
    if (lastGroup?.date === date) {
      lastGroup.items.push(item);
    } else {
      groups.push({ date, items: [item] });
    }
  }
  return groups;
}
