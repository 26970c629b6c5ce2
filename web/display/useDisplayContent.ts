import { API_BASE_PATH, buildPath, OUTLET_PATHS, type HallDisplayContent } from '@riwaq/core';
import axios, { isAxiosError } from 'axios';
import { useEffect, useState } from 'react';

type DisplayState =
  | { status: 'ready'; content: HallDisplayContent; isOffline: boolean }
  | { status: 'loading' | 'offline' | 'notFound' };

const POLL_INTERVAL_MS = 30_000;
const REQUEST_TIMEOUT_MS = 15_000;

function getStorageKey(slug: string): string {
  return `hallDisplay.${slug}`;
}

function readStoredState(slug: string): DisplayState {
  const json = localStorage.getItem(getStorageKey(slug));
  return json
    ? { status: 'ready', content: JSON.parse(json), isOffline: false }
    : { status: 'loading' };
}

async function fetchContent(slug: string): Promise<HallDisplayContent> {
  const response = await axios.get(API_BASE_PATH + buildPath(OUTLET_PATHS.hallDisplay, { slug }), {
    timeout: REQUEST_TIMEOUT_MS,
    // Rejects a Wi-Fi sign-in page, which would otherwise replace the stored content.
    responseType: 'json',
    transitional: { silentJSONParsing: false },
  });
  return response.data;
}

/** Starts from the stored content, polls for edits and keeps the last content through a failure. */
export function useDisplayContent(slug: string): DisplayState {
  const [state, setState] = useState(() => readStoredState(slug));

  useEffect(() => {
    async function refreshContent(): Promise<void> {
      try {
        const content = await fetchContent(slug);
        setState({ status: 'ready', content, isOffline: false });
        localStorage.setItem(getStorageKey(slug), JSON.stringify(content));
      } catch (error) {
        if (isAxiosError(error) && error.response?.data?.error?.code === 'NOT_FOUND') {
          localStorage.removeItem(getStorageKey(slug));
          setState({ status: 'notFound' });
        } else {
          setState(previous =>
            previous.status === 'ready' ? { ...previous, isOffline: true } : { status: 'offline' },
          );
        }
      }
    }
    refreshContent();
    const timer = setInterval(refreshContent, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [slug]);

  return state;
}
