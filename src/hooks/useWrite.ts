import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import type { WriteOutcome } from '../store/writeQueue/createWriteQueue';
import type { WriteThunk } from '../store/writeQueue/submitWrite';
import type { QueuedWrite } from '../store/writeQueue/writeQueueSlice';
import { useSnackbar } from './useOverlays';

type SendWrite = <Response>(
  write: WriteThunk<Response>,
  savedMessage?: string,
) => Promise<WriteOutcome<Response>>;

/**
 * With `savedMessage`, tells the user whether the write was saved or is waiting. A refusal rejects:
 * return the promise from `onPress` or a form's `onSubmit`, which show the error.
 */
export function useWrite(): SendWrite {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();

  return useCallback(
    async (write, savedMessage) => {
      const outcome = await dispatch(write);
      if (savedMessage) {
        showSnackbar({ message: outcome.status === 'saved' ? savedMessage : t('sync.queued') });
      }
      return outcome;
    },
    [dispatch, showSnackbar, t],
  );
}

/** True while a write to a path that starts with `pathPrefix` waits in the queue. */
export function useIsWritePending(pathPrefix: string): boolean {
  return useAppSelector(state =>
    state.writeQueue.writes.some(write => !write.error && write.path.startsWith(pathPrefix)),
  );
}

/** The waiting PUT writes to a path that starts with `pathPrefix`, whose bodies are of type `Body`. */
export function useQueuedPuts<Body>(pathPrefix: string): (QueuedWrite & { body: Body })[] {
  const writes = useAppSelector(state => state.writeQueue.writes);
  return writes.filter(
    (write): write is QueuedWrite & { body: Body } =>
      !write.error && write.method === 'PUT' && write.path.startsWith(pathPrefix),
  );
}
