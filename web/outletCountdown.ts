// The only script of the public page and the embed, which are complete without it.
import { formatCountdown, systemClock } from '@riwaq/core';

const TICK_INTERVAL_MS = 1000;
const REFRESH_RETRY_MS = 10_000;

let nextRefreshTime = 0;

/** Unlike a reload, it keeps the scroll position, and a failure leaves the page in place. */
async function refreshLiveSections(): Promise<void> {
  const response = await fetch(location.href);
  const nextDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  if (response.ok) {
    nextDocument
      .querySelectorAll('[data-live]')
      .forEach(section => document.getElementById(section.id)?.replaceWith(section));
  }
}

function updateCountdown(): void {
  const timer = document.querySelector<HTMLElement>('[role=timer]');
  if (!timer) {
    return;
  }
  const { target = '', expiry = '' } = timer.dataset;
  const now = systemClock.getNow();
  timer.textContent = formatCountdown(now, new Date(target));
  if (now.getTime() >= Math.max(Date.parse(expiry), nextRefreshTime)) {
    nextRefreshTime = now.getTime() + REFRESH_RETRY_MS;
    refreshLiveSections().catch(console.warn);
  }
}

updateCountdown();
setInterval(updateCountdown, TICK_INTERVAL_MS);
