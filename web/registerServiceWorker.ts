import { MILLISECONDS_PER_HOUR } from '@riwaq/core';

async function startServiceWorker(): Promise<void> {
  // navigator.serviceWorker is undefined outside a secure context.
  const registration = await navigator.serviceWorker?.register('/serviceWorker.js');
  // The browser checks for a release only on a page load, which an open tab never makes.
  setInterval(() => registration?.update().catch(console.warn), MILLISECONDS_PER_HOUR);
}

/** Waits for the page to load, so that caching the whole build does not delay the first screen. */
export function registerServiceWorker(): void {
  window.addEventListener('load', () => startServiceWorker().catch(console.warn));
}
