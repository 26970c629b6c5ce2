import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

/** In order of preference. */
const ENCODINGS = ['br', 'gzip'] as const;

type CachedDocument = Record<(typeof ENCODINGS)[number] | 'identity', Buffer>;

type DocumentRenderer = () => Promise<string>;
type DocumentCache = (key: string, renderDocument: DocumentRenderer) => Promise<CachedDocument>;

/** How long a change that the key does not reflect, such as a new event, can stay unseen. */
const TIME_TO_LIVE_MS = 5000;
const MAX_DOCUMENT_COUNT = 500;
/** The default quality is too slow to run on a request. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

const compressWithBrotli = promisify(brotliCompress);
const compressWithGzip = promisify(gzip);

/** Concurrent requests for one key share a single render. */
export function createDocumentCache(): DocumentCache {
  const cache = new LRUCache<string, CachedDocument, DocumentRenderer>({
    max: MAX_DOCUMENT_COUNT,
    ttl: TIME_TO_LIVE_MS,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleDocument, { context: renderDocument }) {
      const body = Buffer.from(await renderDocument());
      return {
        identity: body,
        br: await compressWithBrotli(body, BROTLI_OPTIONS),
        gzip: await compressWithGzip(body),
      };
    },
  });
  return (key, renderDocument) => cache.forceFetch(key, { context: renderDocument });
}

export function sendCachedDocument(
  request: Request,
  response: Response,
  document: CachedDocument,
): void {
  // no-transform tells the compression middleware to leave the response alone.
  response.set({ 'Cache-Control': 'no-cache, no-transform', Vary: 'Accept-Encoding' });
  const encoding = ENCODINGS.find(name => request.acceptsEncodings(name));
  if (encoding) {
    response.set('Content-Encoding', encoding);
  }
  response.end(document[encoding ?? 'identity']);
}
