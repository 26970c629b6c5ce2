import type { RequestHandler } from 'express';
import helmet, { contentSecurityPolicy } from 'helmet';
import { createHash } from 'node:crypto';

const MAPS_SCRIPT_ORIGINS = ['https://maps.googleapis.com', 'https://maps.gstatic.com'];
const MAPS_DATA_ORIGINS = [
  'https://*.googleapis.com',
  'https://*.gstatic.com',
  'https://*.google.com',
];
const PLAYER_ORIGINS = [
  'https://www.youtube.com',
  'https://www.youtube-nocookie.com',
  'https://mixlr.com',
  'https://*.mixlr.com',
];

export function createAppSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", ...MAPS_SCRIPT_ORIGINS],
        // react-native-web and Google Maps both insert style elements at run time.
        styleSrc: ["'self'", "'unsafe-inline'", 'https://fonts.googleapis.com'],
        fontSrc: ["'self'", 'https://fonts.gstatic.com'],
        imgSrc: ["'self'", 'data:', 'blob:', ...MAPS_DATA_ORIGINS],
        connectSrc: ["'self'", 'data:', 'blob:', ...MAPS_DATA_ORIGINS],
        workerSrc: ["'self'", 'blob:'],
        frameSrc: PLAYER_ORIGINS,
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
      },
    },
    // YouTube's player and a referrer-restricted Maps key both need the origin.
    referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
    xFrameOptions: { action: 'deny' },
  });
}

/** For a server-rendered page whose only inline content is `stylesheet`. */
export function createPageSecurityHeaders(
  stylesheet: string,
  { isFrameable }: { isFrameable: boolean },
): RequestHandler {
  const setPolicy = contentSecurityPolicy({
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      styleSrc: ["'self'", `'sha256-${createHash('sha256').update(stylesheet).digest('base64')}'`],
      imgSrc: ["'self'", 'data:'],
      frameAncestors: [isFrameable ? '*' : "'none'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
    },
  });
  return (request, response, next) => {
    if (isFrameable) {
      response.removeHeader('X-Frame-Options');
    }
    setPolicy(request, response, next);
  };
}
