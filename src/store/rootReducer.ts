import { combineReducers, createAction, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi } from '../services/baseApi';
import { attendanceSlice } from './attendanceSlice';
import { connectionSlice } from './connectionSlice';
import { deferredActionSlice } from './deferredActionSlice';
import { familySlice } from './familySlice';
import { locationSlice } from './locationSlice';
import { quranSlice } from './quranSlice';
import { noticeDraftsSlice } from './noticeDraftsSlice';
import { remindersSlice } from './remindersSlice';
import { getLastUserId, sessionSlice, sessionStarted, signedOut } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { tasbihSlice } from './tasbihSlice';
import { timetableDraftsSlice } from './timetableDraftsSlice';
import { writeQueueSlice } from './writeQueue/writeQueueSlice';

/** Stored on the device. Changing a stored field needs an entry in storageMigrations.ts. */
export const PERSISTED_REDUCERS = {
  attendance: attendanceSlice.reducer,
  location: locationSlice.reducer,
  quran: quranSlice.reducer,
  noticeDrafts: noticeDraftsSlice.reducer,
  reminders: remindersSlice.reducer,
  session: sessionSlice.reducer,
  settings: settingsSlice.reducer,
  tasbih: tasbihSlice.reducer,
  timetableDrafts: timetableDraftsSlice.reducer,
};

const combinedReducer = combineReducers({
  ...PERSISTED_REDUCERS,
  api: baseApi.reducer,
  connection: connectionSlice.reducer,
  deferredAction: deferredActionSlice.reducer,
  family: familySlice.reducer,
  writeQueue: writeQueueSlice.reducer,
});

export type RootState = ReturnType<typeof combinedReducer>;

export const storedStateLoaded = createAction<Partial<RootState>>('storedStateLoaded');

const EMPTY_DRAFTS: Partial<RootState> = {
  noticeDrafts: noticeDraftsSlice.getInitialState(),
  timetableDrafts: timetableDraftsSlice.getInitialState(),
};

/** False when a session expires, and when the same user signs in again. */
function isUserChange({ session }: RootState, action: UnknownAction): boolean {
  return (
    signedOut.match(action) ||
    (sessionStarted.match(action) && action.payload !== getLastUserId(session))
  );
}

export function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  const nextState = combinedReducer(state, action);
  if (state && isUserChange(state, action)) {
    return { ...nextState, ...EMPTY_DRAFTS };
  }
  return storedStateLoaded.match(action) ? { ...nextState, ...action.payload } : nextState;
}
