import { useIsFocused } from '@react-navigation/native';

const POLLING_INTERVAL_MS = 30_000;

/** Query options for a review queue. The Portal tab stays mounted, so it would otherwise go stale. */
export function useQueuePolling(): { pollingInterval: number; refetchOnMountOrArgChange: true } {
  return {
    pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  };
}
