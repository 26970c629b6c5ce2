import { useContext, useEffect, useId, type ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlayStateContext } from './overlayState';
import { Snackbar } from './Snackbar';

/**
 * The app and each open sheet have a host, and the newest one draws. A snackbar would otherwise be
 * behind the sheet, and iOS presents a modal only from the topmost one.
 */
export function OverlayHost(): ReactNode {
  const hostId = useId();
  const state = useContext(OverlayStateContext);
  const registerHost = state?.registerHost;

  useEffect(() => registerHost?.(hostId), [registerHost, hostId]);

  if (state?.activeHostId !== hostId) {
    return null;
  }
  return (
    <>
      {state.snackbar && (
        <Snackbar
          {...state.snackbar}
          isOverSheet={state.hasOpenSheet}
          onDismiss={state.dismissSnackbar}
        />
      )}
      {state.confirmation && <ConfirmDialog {...state.confirmation} />}
    </>
  );
}
