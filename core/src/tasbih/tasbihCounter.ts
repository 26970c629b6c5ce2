import type { CalendarDate } from '../time/calendarDate';

export interface TasbihCounter {
  id: string;
  /** Null for a preset, whose label is translated. */
  label: string | null;
  count: number;
  target: number | null;
  /** The history, which a reset keeps. A date without a count has no entry. */
  countsByDate: Record<CalendarDate, number>;
}

interface TasbihRound {
  /** Starts at 1. */
  number: number;
  count: number;
}

/** Counting continues past `roundLength`. A full round lasts until the next count. */
export function getTasbihRound(totalCount: number, roundLength: number): TasbihRound {
  const number = Math.max(1, Math.ceil(totalCount / roundLength));
  return { number, count: totalCount - (number - 1) * roundLength };
}

export function isTasbihRoundComplete({
  count,
  target,
}: Pick<TasbihCounter, 'count' | 'target'>): boolean {
  return target !== null && getTasbihRound(count, target).count === target;
}
