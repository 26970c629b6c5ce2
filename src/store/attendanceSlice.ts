import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import {
  isSameRegister,
  type AttendanceConflict,
  type AttendanceSave,
  type AttendanceSaveResult,
  type AttendanceSheet,
  type NamedRegister,
  type RegisterKey,
} from '@riwaq/core';
import { attendanceApi } from '../services/attendanceApi';
import { sessionExpired, sessionStarted, signedOut } from './sessionSlice';
import { writeSaved } from './writeQueue/writeQueueSlice';

const MAX_SAVED_SHEET_COUNT = 30;
const SHEET_PATH_PATTERN = /\/sections\/[^/]+\/attendance\//;

type RegisterConflict = AttendanceConflict & NamedRegister;

interface AttendanceState {
  /** The server's latest copy of each sheet saved from this device: the base of its next edit. */
  savedSheets: AttendanceSheet[];
  /** Kept until the user dismisses them. */
  conflicts: RegisterConflict[];
}

const initialState: AttendanceState = { savedSheets: [], conflicts: [] };

function addSaveResult(
  state: AttendanceState,
  { entries }: AttendanceSave,
  { sheet, conflicts }: AttendanceSaveResult,
): void {
  const { organizationId, sectionId, subjectId, date, className, sectionName, subjectName } = sheet;
  const register = {
    organizationId,
    sectionId,
    subjectId,
    date,
    className,
    sectionName,
    subjectName,
  };
  const isSuperseded = (conflict: RegisterConflict): boolean =>
    isSameRegister(conflict, sheet) &&
    entries.some(entry => entry.studentId === conflict.studentId);

  const otherSheets = state.savedSheets.filter(savedSheet => !isSameRegister(savedSheet, sheet));
  state.savedSheets = [sheet, ...otherSheets].slice(0, MAX_SAVED_SHEET_COUNT);
  state.conflicts = [
    ...state.conflicts.filter(conflict => !isSuperseded(conflict)),
    ...conflicts.map(conflict => ({ ...register, ...conflict })),
  ];
}

export const attendanceSlice = createSlice({
  name: 'attendance',
  initialState,
  reducers: {
    conflictsDismissed(state) {
      state.conflicts = [];
    },
  },
  extraReducers: builder =>
    builder
      .addCase(writeSaved, (state, { payload: { write, response } }) => {
        if (SHEET_PATH_PATTERN.test(write.path)) {
          addSaveResult(state, write.body as AttendanceSave, response as AttendanceSaveResult);
        }
      })
      .addMatcher(
        attendanceApi.endpoints.getAttendanceSheet.matchFulfilled,
        (state, { payload: sheet }) => {
          const index = state.savedSheets.findIndex(savedSheet =>
            isSameRegister(savedSheet, sheet),
          );
          if (index >= 0) {
            state.savedSheets[index] = sheet;
          }
        },
      )
      .addMatcher(
        attendanceApi.endpoints.listTeachingSchools.matchFulfilled,
        (state, { payload: schools }) => {
          const sectionIds = schools.flatMap(school => school.sections.map(section => section.id));
          const organizationIds = schools.map(school => school.organizationId);
          state.savedSheets = state.savedSheets.filter(sheet =>
            sectionIds.includes(sheet.sectionId),
          );
          state.conflicts = state.conflicts.filter(conflict =>
            organizationIds.includes(conflict.organizationId),
          );
        },
      )
      .addMatcher(isAnyOf(signedOut, sessionExpired, sessionStarted), () => initialState),
  selectors: {
    selectSavedSheet: (state, key: RegisterKey) =>
      state.savedSheets.find(sheet => isSameRegister(sheet, key)),
  },
});

export const { conflictsDismissed } = attendanceSlice.actions;
export const { selectSavedSheet } = attendanceSlice.selectors;
