import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  OverlayActionsContext,
  type OverlayActions,
  type SnackbarOptions,
} from '../../hooks/useOverlays';
import { OverlayHost } from './OverlayHost';
import { OverlayStateContext, type Confirmation } from './overlayState';

const SNACKBAR_DURATION_MS = 3500;
const LONG_SNACKBAR_DURATION_MS = 8000;

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const actions = useMemo<OverlayActions>(
    () => ({
      showSnackbar: setSnackbar,
      requestConfirmation: options =>
        new Promise<boolean>(resolve => setConfirmation({ ...options, onDecide: resolve })).finally(
          () => setConfirmation(null),
        ),
    }),
    [],
  );

  const registerHost = useCallback((hostId: string) => {
    setHostIds(ids => [...ids, hostId]);
    return () => setHostIds(ids => ids.filter(id => id !== hostId));
  }, []);

  useEffect(() => {
    if (!snackbar) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timer = setTimeout(
      () => setSnackbar(null),
      snackbar.action || snackbar.isError ? LONG_SNACKBAR_DURATION_MS : SNACKBAR_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <OverlayActionsContext value={actions}>
      <OverlayStateContext
        value={{
          snackbar,
          confirmation,
          activeHostId: hostIds.at(-1),
          hasOpenSheet: hostIds.length > 1,
          registerHost,
          dismissSnackbar: () => setSnackbar(null),
        }}
      >
        <OverlayHost />
        {children}
      </OverlayStateContext>
    </OverlayActionsContext>
  );
}
