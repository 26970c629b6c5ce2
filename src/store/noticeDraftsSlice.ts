import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { buildPath, MESSAGE_PATHS, type NoticeInput } from '@riwaq/core';
import { writeSaved } from './writeQueue/writeQueueSlice';

export interface NoticeDraft {
  organizationId: string;
  /** New after every edit, so the server drops a repeated notice but never a corrected one. */
  messageId: string;
  notice: NoticeInput;
}

export function getNoticePath({ organizationId, messageId }: NoticeDraft): string {
  return buildPath(MESSAGE_PATHS.notice, { organizationId, messageId });
}

const initialState: { drafts: NoticeDraft[] } = { drafts: [] };

function omitDraft(drafts: NoticeDraft[], organizationId: string): NoticeDraft[] {
  return drafts.filter(draft => draft.organizationId !== organizationId);
}

/** One draft per organization, kept until the server has accepted it. */
export const noticeDraftsSlice = createSlice({
  name: 'noticeDrafts',
  initialState,
  reducers: {
    noticeDraftChanged(state, { payload: draft }: PayloadAction<NoticeDraft>) {
      state.drafts = [...omitDraft(state.drafts, draft.organizationId), draft];
    },
    noticeDraftDiscarded(state, { payload: organizationId }: PayloadAction<string>) {
      state.drafts = omitDraft(state.drafts, organizationId);
    },
  },
  extraReducers: builder =>
    builder.addCase(writeSaved, (state, { payload: { write } }) => {
      const sentDraft = state.drafts.find(draft => getNoticePath(draft) === write.path);
      if (sentDraft) {
        state.drafts = omitDraft(state.drafts, sentDraft.organizationId);
      }
    }),
});

export const { noticeDraftChanged, noticeDraftDiscarded } = noticeDraftsSlice.actions;
