import { createContext, useContext } from 'react';

export interface SnackbarOptions {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => unknown };
}

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlayActions {
  showSnackbar: (options: SnackbarOptions) => void;
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>;
}

export const OverlayActionsContext = createContext<OverlayActions | null>(null);

function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayActionsContext);
  if (!actions) {
    throw new Error('useSnackbar and useConfirm require an OverlayProvider');
  }
  return actions;
}

export function useSnackbar(): OverlayActions['showSnackbar'] {
  return useOverlayActions().showSnackbar;
}

export function useConfirm(): OverlayActions['requestConfirmation'] {
  return useOverlayActions().requestConfirmation;
}
