import { DARK_PALETTE, FIXED_COLORS, getTextDirection, type OutletOptions } from '@riwaq/core';
import { createRoot } from 'react-dom/client';
import './display.css';
import { HallDisplay } from './HallDisplay';

/** The browser releases a wake lock whenever the page is hidden. */
function keepScreenAwake(): void {
  function requestWakeLock(): void {
    if (document.visibilityState === 'visible') {
      navigator.wakeLock?.request('screen').catch(console.warn);
    }
  }
  requestWakeLock();
  document.addEventListener('visibilitychange', requestWakeLock);
  // Safari grants one only after a gesture.
  document.addEventListener('click', requestWakeLock, { once: true });
}

/** Shows the display that the page's URL, /m/<slug>/display, addresses. */
export function startHallDisplay(): void {
  const slug = decodeURIComponent(location.pathname.split('/')[2] ?? '');
  const query = new URLSearchParams(location.search);
  const options: OutletOptions = {
    language: query.get('language') === 'ar' ? 'ar' : 'en',
    timeFormat: query.get('timeFormat') === '12h' ? '12h' : '24h',
  };

  const { documentElement } = document;
  documentElement.lang = options.language;
  documentElement.dir = getTextDirection(options.language);
  for (const [name, color] of Object.entries({ ...DARK_PALETTE, ...FIXED_COLORS })) {
    documentElement.style.setProperty(`--${name}`, color);
  }

  keepScreenAwake();
  createRoot(document.getElementById('root') as HTMLElement).render(
    <HallDisplay slug={slug} options={options} />,
  );
}
