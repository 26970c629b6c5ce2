import type { TimetableImportInput } from '@riwaq/core';
import type { ServerContext } from '../../serverContext';
import { upsertPrayerDays } from '../timetable/timetableQueries';
import { applyDayChanges, runTimetableWrite } from '../timetable/timetableService';
import {
  deleteImport,
  deleteOldImports,
  getUndoChanges,
  hasImport,
  insertImport,
  type ImportKey,
} from './timetableImportQueries';

const UNDOABLE_IMPORT_COUNT = 12;

/** A repeated request with the same `importId` changes no day. */
export function publishImport(
  context: ServerContext,
  key: ImportKey,
  input: TimetableImportInput,
): Promise<void> {
  return runTimetableWrite(context, key.organizationId, async client => {
    if (await hasImport(client, key)) {
      return;
    }
    await insertImport(client, key, input, context.clock.getNow());
    await upsertPrayerDays(client, key.organizationId, input.days);
    await deleteOldImports(client, key.organizationId, UNDOABLE_IMPORT_COUNT);
  });
}

export function undoImport(context: ServerContext, key: ImportKey): Promise<void> {
  return runTimetableWrite(context, key.organizationId, async client => {
    await applyDayChanges(client, key.organizationId, await getUndoChanges(client, key));
    await deleteImport(client, key);
  });
}
