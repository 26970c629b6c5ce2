import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 30_000;

/** Query options for data that other users change while its screen is open. */
export function useFocusedPolling(): { pollingInterval: number; refetchOnMountOrArgChange: true } {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  };
}
