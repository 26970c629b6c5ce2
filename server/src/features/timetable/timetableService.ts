import { removeExpiredRules, type PrayerDayChanges, type PrayerTimetableRules } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { runInTransaction } from '../../database/queries';
import type { OrganizationAccess } from '../../http/authorization';
import { ConflictError } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import {
  deletePrayerDays,
  getTimetableRules,
  updateTimetableRules,
  updateTimetableTimestamp,
  upsertPrayerDays,
} from './timetableQueries';

const MAX_RULE_COUNT = 500;

/** Every write to a timetable runs here, which keeps its `updatedAt` current. */
export function runTimetableWrite(
  { pool, clock }: ServerContext,
  organizationId: string,
  runStatements: (client: PoolClient) => Promise<void>,
): Promise<void> {
  return runInTransaction(pool, async client => {
    // The update locks the organization's row, which serializes concurrent writes.
    await updateTimetableTimestamp(client, organizationId, clock.getNow());
    await runStatements(client);
  });
}

export async function applyDayChanges(
  client: PoolClient,
  organizationId: string,
  { enteredDays, calculatedDates }: PrayerDayChanges,
): Promise<void> {
  await deletePrayerDays(client, organizationId, calculatedDates);
  await upsertPrayerDays(client, organizationId, enteredDays);
}

/** `getChanges` receives the stored lists and returns those that it replaces. */
export function changeTimetableRules(
  context: ServerContext,
  { organizationId, today }: OrganizationAccess,
  getChanges: (rules: PrayerTimetableRules) => Partial<PrayerTimetableRules>,
): Promise<void> {
  return runTimetableWrite(context, organizationId, async client => {
    const storedRules = removeExpiredRules(await getTimetableRules(client, organizationId), today);
    const rules = { ...storedRules, ...getChanges(storedRules) };
    if (Object.values(rules).flat().length > MAX_RULE_COUNT) {
      throw new ConflictError('TIMETABLE_RULE_LIMIT_REACHED', { limit: MAX_RULE_COUNT });
    }
    await updateTimetableRules(client, organizationId, rules);
  });
}
