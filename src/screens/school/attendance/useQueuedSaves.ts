import { buildRegisterPath, type AttendanceSave, type RegisterKey } from '@riwaq/core';
import { useAppSelector } from '../../../store/storeHooks';

/** The register's saves that wait in the write queue, oldest first. */
export function useQueuedSaves(key: RegisterKey): AttendanceSave[] {
  const writes = useAppSelector(state => state.writeQueue.writes);
  const path = buildRegisterPath(key);
  return writes
    .filter(write => write.path === path && !write.error)
    .map(write => write.body as AttendanceSave);
}
