import type { CommunityEvent, EventMarkKind } from '@riwaq/core';
import { useIsSignedIn } from '../../hooks/useCurrentUser';
import { useWrite } from '../../hooks/useWrite';
import { useOpenSignIn } from '../../navigation/useAppNavigation';
import { setEventMark } from '../../services/eventsApi';

/** For a guest, the returned function opens sign-in instead. */
export function useToggleEventMark(event: CommunityEvent, kind: EventMarkKind): () => unknown {
  const sendWrite = useWrite();
  const isSignedIn = useIsSignedIn();
  const openSignIn = useOpenSignIn();
  const isMarked = kind === 'bookmark' ? event.isBookmarked : event.isInterested;
  return () => (isSignedIn ? sendWrite(setEventMark(event, kind, !isMarked)) : openSignIn());
}
