import type { WriteThunk } from '../store/writeQueue/submitWrite';
import { useConfirm, type ConfirmOptions } from './useOverlays';
import { useWrite } from './useWrite';

interface ConfirmedWrite extends ConfirmOptions {
  write: WriteThunk;
  savedMessage: string;
  /** Runs once the write is saved or queued. */
  onSent?: () => void;
}

/** Asks first, as for a destructive action, and sends the write if the user agrees. */
export function useConfirmedWrite(): (confirmedWrite: ConfirmedWrite) => Promise<void> {
  const requestConfirmation = useConfirm();
  const sendWrite = useWrite();
  return async ({ write, savedMessage, onSent, ...confirmation }) => {
    if (await requestConfirmation({ isDestructive: true, ...confirmation })) {
      await sendWrite(write, savedMessage);
      onSent?.();
    }
  };
}
