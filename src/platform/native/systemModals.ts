import { Platform } from 'react-native';

/** Longer than the fade of iOS. An unmounted Modal cannot report that its fade has ended. */
const DISMISSAL_DURATION_MS = 600;

let openModalCount = 0;
let pendingDismissal: Promise<void> | undefined;

/** Returns the function to call when the modal unmounts. */
export function registerSystemModal(): () => void {
  openModalCount += 1;
  return () => {
    openModalCount -= 1;
    if (Platform.OS === 'ios') {
      pendingDismissal = new Promise(resolve => setTimeout(resolve, DISMISSAL_DURATION_MS));
    }
  };
}

export function isSystemModalOpen(): boolean {
  return openModalCount > 0;
}

/** iOS ignores a request to present a modal, picker or share sheet while it dismisses another. */
export async function waitForModalDismissal(): Promise<void> {
  // A modal that the current event closes unmounts before the next frame.
  await new Promise(resolve => requestAnimationFrame(resolve));
  await pendingDismissal;
}
