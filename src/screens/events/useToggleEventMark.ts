import type { CommunityEvent, EventMarkKind } from '@riwaq/core';
import { useSignedInAction } from '../../hooks/useSignedInAction';
import { useWrite } from '../../hooks/useWrite';
import { setEventMark } from '../../services/eventsApi';

export function useToggleEventMark(event: CommunityEvent, kind: EventMarkKind): () => unknown {
  const sendWrite = useWrite();
  const isMarked = kind === 'bookmark' ? event.isBookmarked : event.isInterested;
  // A guest may sign in to an account that already has the mark.
  const addMark = useSignedInAction(`${kind}:${event.id}`, () =>
    isMarked ? undefined : sendWrite(setEventMark(event, kind, true)),
  );
  return isMarked ? () => sendWrite(setEventMark(event, kind, false)) : addMark;
}
