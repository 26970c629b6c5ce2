import type { BrowserTab } from '../browserTab';
import { subscribeToReleases } from './releaseUpdates';

export const webBrowserTab: BrowserTab = {
  preventUnload() {
    const requestConfirmation = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', requestConfirmation);
    return () => window.removeEventListener('beforeunload', requestConfirmation);
  },

  focusContent() {
    const { activeElement } = document;
    const hasScreenTakenFocus =
      activeElement?.matches('input, textarea, [aria-modal] *') &&
      !activeElement.closest('[aria-hidden=true]');
    const main = document.querySelector('main');
    if (main && !hasScreenTakenFocus) {
      main.tabIndex = -1;
      main.focus();
    }
  },

  subscribeToReleases,
  reload: () => location.reload(),
};
