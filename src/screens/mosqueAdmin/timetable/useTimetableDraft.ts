import type { TimetableDraft } from '@riwaq/core';
import { useState } from 'react';

export interface DraftControls {
  draft: TimetableDraft;
  updateDraft: (getNextDraft: (draft: TimetableDraft) => TimetableDraft) => void;
  undoLastUpdate: () => void;
  /** Removes the days of `finishedDraft`, and keeps any that were edited after it. */
  removeDays: (finishedDraft: TimetableDraft) => void;
}

const EMPTY_DRAFT: TimetableDraft = new Map();

export function useTimetableDraft(): DraftControls {
  const [history, setHistory] = useState<TimetableDraft[]>([]);
  return {
    draft: history.at(-1) ?? EMPTY_DRAFT,
    updateDraft: getNextDraft =>
      setHistory(drafts => [...drafts, getNextDraft(drafts.at(-1) ?? EMPTY_DRAFT)]),
    undoLastUpdate: () => setHistory(drafts => drafts.slice(0, -1)),
    removeDays: finishedDraft =>
      setHistory(drafts => [
        new Map(
          [...(drafts.at(-1) ?? [])].filter(([date, day]) => finishedDraft.get(date) !== day),
        ),
      ]),
  };
}
