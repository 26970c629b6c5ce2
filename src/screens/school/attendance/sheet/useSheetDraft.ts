import {
  applyAttendanceSave,
  listUnsavedEntries,
  type AttendanceEntry,
  type AttendanceSave,
  type AttendanceSheet,
  type AttendanceSheetRow,
  type AttendanceStatus,
} from '@riwaq/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../../hooks/useLanguage';
import { useSnackbar } from '../../../../hooks/useOverlays';
import { useWrite } from '../../../../hooks/useWrite';
import { saveAttendance } from '../../../../services/attendanceApi';
import { generateId } from '../../../../utils/generateId';
import { describeRegister } from '../attendanceAppearance';
import { useQueuedSaves } from '../useQueuedSaves';

interface SheetDraft {
  /** The sheet's rows, with the saves that have not reached the server applied. */
  rows: AttendanceSheetRow[];
  hasEdits: boolean;
  state: 'unsaved' | 'queued' | 'saved';
  getStatus: (row: AttendanceSheetRow) => AttendanceStatus;
  /** Keeps its identity between renders. */
  editRow: (entry: AttendanceEntry) => void;
  saveSheet: () => Promise<void>;
}

export function useSheetDraft(sheet: AttendanceSheet): SheetDraft {
  const { t } = useTranslation();
  const language = useLanguage();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  const queuedSaves = useQueuedSaves(sheet);
  const [edits, setEdits] = useState<Record<string, AttendanceEntry>>({});
  // Covers the interval between pressing Save and the queue storing the write.
  const [activeSave, setActiveSave] = useState<AttendanceSave>();

  const unsentSaves = activeSave ? [...queuedSaves, activeSave] : queuedSaves;
  const rows = unsentSaves.reduce(applyAttendanceSave, sheet.rows);
  const entries = listUnsavedEntries(rows, edits);
  const cleanState = unsentSaves.length > 0 ? 'queued' : 'saved';

  // A second tap keeps the first one's baseVersion: the edit has hidden any newer record.
  const editRow = useCallback((entry: AttendanceEntry) => {
    setEdits(current => ({
      ...current,
      [entry.studentId]: { ...(current[entry.studentId] ?? entry), status: entry.status },
    }));
  }, []);

  async function saveSheet(): Promise<void> {
    const save = { version: generateId(), entries };
    setActiveSave(save);
    setEdits({});
    try {
      const write = saveAttendance(sheet, save, describeRegister(sheet, language));
      const outcome = await sendWrite(write, t('attendance.saved'));
      if (outcome.status === 'saved' && outcome.response?.conflicts.length) {
        showSnackbar({ message: t('attendance.conflict.snackbar') });
      }
    } catch (error) {
      setEdits(laterEdits => ({ ...laterEdits, ...edits }));
      throw error;
    } finally {
      setActiveSave(undefined);
    }
  }

  return {
    rows,
    hasEdits: entries.some(entry => entry.studentId in edits),
    state: entries.length > 0 ? 'unsaved' : cleanState,
    getStatus: row => edits[row.id]?.status ?? row.record?.status ?? 'present',
    editRow,
    saveSheet,
  };
}
