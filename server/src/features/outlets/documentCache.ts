import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

export interface CachedDocument {
  body: Buffer;
  gzipBody: Buffer;
}

type DocumentRenderer = () => Promise<string>;
type DocumentCache = (key: string, renderDocument: DocumentRenderer) => Promise<CachedDocument>;

/** How long a change that the key does not reflect, such as a new event, can stay unseen. */
const TIME_TO_LIVE_MS = 5000;
const MAX_DOCUMENT_COUNT = 500;

const compressWithGzip = promisify(gzip);

/** Concurrent requests for one key share a single render. */
export function createDocumentCache(): DocumentCache {
  const cache = new LRUCache<string, CachedDocument, DocumentRenderer>({
    max: MAX_DOCUMENT_COUNT,
    ttl: TIME_TO_LIVE_MS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleDocument, { context: renderDocument }) {
      const body = Buffer.from(await renderDocument());
      return { body, gzipBody: await compressWithGzip(body) };
    },
  });
  return (key, renderDocument) => cache.forceFetch(key, { context: renderDocument });
}

export function sendCachedDocument(
  request: Request,
  response: Response,
  { body, gzipBody }: CachedDocument,
): void {
  // no-transform tells the compression middleware to leave the response alone.
  response.set({ 'Cache-Control': 'no-cache, no-transform', Vary: 'Accept-Encoding' });
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').end(gzipBody);
  } else {
    response.end(body);
  }
}
