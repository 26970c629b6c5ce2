import type { UserPosition } from '../store/locationSlice';
import { useAppSelector } from '../store/storeHooks';

/** The last device position or the chosen city. When null, show LocationPrompt. */
export function usePosition(): UserPosition | null {
  return useAppSelector(state => state.location.position);
}
