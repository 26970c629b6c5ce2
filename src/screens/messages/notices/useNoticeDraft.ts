import {
  MESSAGE_CHANNELS,
  noticeSchema,
  type Membership,
  type NoticeInput,
  type OrganizationType,
} from '@riwaq/core';
import { useEffect } from 'react';
import { useAppForm, type AppForm } from '../../../hooks/useAppForm';
import {
  getNoticePath,
  noticeDraftChanged,
  type NoticeDraft,
} from '../../../store/noticeDraftsSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import type { QueuedWrite } from '../../../store/writeQueue/writeQueueSlice';
import { generateId } from '../../../utils/generateId';

interface NoticeDraftState {
  form: AppForm<NoticeInput>;
  draft: NoticeDraft | undefined;
  /** Set from confirmation until the server has accepted the draft. */
  queuedWrite: QueuedWrite | undefined;
}

function createEmptyNotice(organizationType: OrganizationType): NoticeInput {
  return {
    audience: organizationType === 'school' ? 'school_all' : 'followers',
    subject: '',
    body: '',
    channels: [...MESSAGE_CHANNELS],
  };
}

/** A form that stores each edit on the device, and empties once its draft is sent or discarded. */
export function useNoticeDraft(
  { organizationId, organizationType }: Membership,
  onValid: (draft: NoticeDraft) => void,
): NoticeDraftState {
  const dispatch = useAppDispatch();
  const draft = useAppSelector(state =>
    state.noticeDrafts.drafts.find(candidate => candidate.organizationId === organizationId),
  );
  const queuedWrite = useAppSelector(
    state => draft && state.writeQueue.writes.find(write => write.path === getNoticePath(draft)),
  );
  const form = useAppForm({
    schema: noticeSchema,
    defaultValues: draft?.notice ?? createEmptyNotice(organizationType),
    onSubmit: async notice => draft && onValid({ ...draft, notice }),
  });
  const { watch, getValues, reset } = form;
  const hasDraft = draft !== undefined;

  useEffect(() => {
    const subscription = watch((_values, { type }) => {
      if (type === 'change') {
        // The store freezes its state, so it gets its own copy of the array.
        const notice = { ...getValues(), channels: [...getValues('channels')] };
        dispatch(noticeDraftChanged({ organizationId, messageId: generateId(), notice }));
      }
    });
    return subscription.unsubscribe;
  }, [watch, getValues, dispatch, organizationId]);

  useEffect(() => {
    if (!hasDraft) {
      reset(createEmptyNotice(organizationType));
    }
  }, [hasDraft, reset, organizationType]);

  return { form, draft, queuedWrite };
}
