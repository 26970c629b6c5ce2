import { buildRegisterPath, isSameRegister, type RegisterKey } from '@riwaq/core';
import { useListTeachingSchoolsQuery } from '../../../../services/attendanceApi';
import { useAppSelector } from '../../../../store/storeHooks';

export type RegisterProgress = 'due' | 'queued' | 'taken';

/** Returns a function that tells how far one of today's registers has got. It works offline. */
export function useRegisterProgress(): (key: RegisterKey) => RegisterProgress {
  const schools = useListTeachingSchoolsQuery().currentData ?? [];
  const writes = useAppSelector(state => state.writeQueue.writes);
  const savedSheets = useAppSelector(state => state.attendance.savedSheets);
  const takenRegisters = [
    ...schools.flatMap(school => school.takenRegisters),
    ...savedSheets.filter(sheet => sheet.rows.some(row => row.record)),
  ];

  return key => {
    if (writes.some(write => write.path === buildRegisterPath(key) && !write.error)) {
      return 'queued';
    }
    return takenRegisters.some(register => isSameRegister(register, key)) ? 'taken' : 'due';
  };
}
