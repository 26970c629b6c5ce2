import { useCurrentUser } from './useCurrentUser';
import { useNow } from './useNow';

/** Becomes false within a minute of `premiumUntil`, with or without a connection. */
export function useIsPremium(): boolean {
  const premiumUntil = useCurrentUser()?.premiumUntil;
  const now = useNow();
  return premiumUntil ? Date.parse(premiumUntil) > now.getTime() : false;
}
