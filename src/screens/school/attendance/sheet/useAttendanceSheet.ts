import {
  buildOfflineSheet,
  isSameRegister,
  type AttendanceSheet,
  type RegisterKey,
} from '@riwaq/core';
import type { QueryState } from '../../../../components/states/QueryView';
import { useGetAttendanceSheetQuery } from '../../../../services/attendanceApi';
import { selectSavedSheet } from '../../../../store/attendanceSlice';
import { useAppSelector } from '../../../../store/storeHooks';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useTeachingSchool } from '../../shared/useTeachingSchool';

interface SheetState extends QueryState<AttendanceSheet> {
  /** True when the sheet comes from the stored roster although the server may hold records. */
  isUnverified: boolean;
}

/** The server's sheet, or one built from the stored roster until the server has answered. */
export function useAttendanceSheet(key: RegisterKey): SheetState {
  const query = useGetAttendanceSheetQuery(key, { refetchOnMountOrArgChange: true });
  const savedSheet = useAppSelector(state => selectSavedSheet(state, key));
  const school = useTeachingSchool(key.organizationId).currentData;
  const today = useSchoolToday(key.organizationId);

  const serverSheet = savedSheet ?? query.currentData;
  if (serverSheet || !school) {
    return { ...query, currentData: serverSheet, isUnverified: false };
  }
  // A register that is known to be empty opens at once, so that a weak signal delays nobody.
  const isKnownEmpty =
    key.date >= today && !school.takenRegisters.some(register => isSameRegister(register, key));
  const hasFailed = query.error !== undefined;
  return {
    ...query,
    currentData: isKnownEmpty || hasFailed ? buildOfflineSheet(school, key) : undefined,
    isUnverified: !isKnownEmpty,
  };
}
