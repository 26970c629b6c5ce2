/** Calls `listener` when the service worker of a newer release takes over this tab. */
export function subscribeToReleases(listener: () => void): () => void {
  // It is undefined outside a secure context.
  const { serviceWorker } = navigator;
  let hasController = Boolean(serviceWorker?.controller);

  function handleControllerChange(): void {
    if (hasController) {
      listener();
    }
    hasController = true;
  }

  serviceWorker?.addEventListener('controllerchange', handleControllerChange);
  return () => serviceWorker?.removeEventListener('controllerchange', handleControllerChange);
}

async function reloadIfOutdated(): Promise<void> {
  const entryPath = document.querySelector('script[type=module]')?.getAttribute('src') ?? '';
  const response = await fetch('/index.html');
  if (response.ok && !(await response.text()).includes(entryPath)) {
    location.reload();
  }
}

/** A release removes its predecessor's chunks, so a tab that needs one moves to the new release. */
export function reloadOnMissingChunk(): void {
  window.addEventListener('vite:preloadError', () => reloadIfOutdated().catch(console.warn));
}
