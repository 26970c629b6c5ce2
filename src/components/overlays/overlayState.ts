import { createContext } from 'react';
import type { ConfirmOptions, SnackbarOptions } from '../../hooks/useOverlays';

export interface Confirmation extends ConfirmOptions {
  onDecide: (isConfirmed: boolean) => void;
}

interface OverlayState {
  snackbar: SnackbarOptions | null;
  confirmation: Confirmation | null;
  activeHostId: string | undefined;
  hasOpenSheet: boolean;
  dismissSnackbar: () => void;
  /** Returns the function that unregisters the host. */
  registerHost: (hostId: string) => () => void;
}

export const OverlayStateContext = createContext<OverlayState | null>(null);
