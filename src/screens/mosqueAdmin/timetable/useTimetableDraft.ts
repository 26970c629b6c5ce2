import type { TimetableDraft } from '@riwaq/core';
import { useMemo, useRef } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../../../store/rootReducer';
import { useAppSelector } from '../../../store/storeHooks';
import { timetableDraftChanged } from '../../../store/timetableDraftsSlice';

export interface DraftControls {
  draft: TimetableDraft;
  updateDraft: (getNextDraft: (draft: TimetableDraft) => TimetableDraft) => void;
  undoLastUpdate: () => void;
  /** Removes the days of `finishedDraft`, and keeps any that were edited after it. */
  removeDays: (finishedDraft: TimetableDraft) => void;
}

/** The draft is stored on the device. Its undo history lasts while the editor is open. */
export function useTimetableDraft(organizationId: string): DraftControls {
  const store = useStore<RootState>();
  const entries = useAppSelector(
    state => state.timetableDrafts.entriesByOrganizationId[organizationId],
  );
  const undoHistory = useRef<TimetableDraft[]>([]);

  /** One key press can update the draft twice before the next render. */
  function getLatestDraft(): TimetableDraft {
    return new Map(store.getState().timetableDrafts.entriesByOrganizationId[organizationId]);
  }

  function saveDraft(draft: TimetableDraft): void {
    store.dispatch(timetableDraftChanged({ organizationId, entries: [...draft] }));
  }

  return {
    draft: useMemo(() => new Map(entries), [entries]),
    updateDraft(getNextDraft) {
      const draft = getLatestDraft();
      undoHistory.current.push(draft);
      saveDraft(getNextDraft(draft));
    },
    undoLastUpdate: () => saveDraft(undoHistory.current.pop() ?? getLatestDraft()),
    removeDays(finishedDraft) {
      undoHistory.current = [];
      saveDraft(
        new Map([...getLatestDraft()].filter(([date, day]) => finishedDraft.get(date) !== day)),
      );
    },
  };
}
