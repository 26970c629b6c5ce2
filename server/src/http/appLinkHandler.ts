import { Router } from 'express';
import * as z from 'zod';
import { NotFoundError } from './httpErrors';

const APP_ID = 'app.riwaq';
/** What the server answers itself. AndroidManifest.xml lists the app's paths instead. */
const BROWSER_PATH_PATTERNS = ['/m/*', '/api/*', '/unsubscribe/*'];

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'expected a SHA-256 fingerprint with colons');

export const appLinkSettingsSchema = z.object({
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'expected 10 capital letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform(text => text.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
});

/** Serves the files with which iOS and Android verify that this origin's links may open the app. */
export function createAppLinkHandler({
  APPLE_TEAM_ID,
  ANDROID_CERTIFICATE_FINGERPRINTS,
}: z.output<typeof appLinkSettingsSchema>): Router {
  const router = Router();
  if (APPLE_TEAM_ID) {
    const components = [
      ...BROWSER_PATH_PATTERNS.map(pattern => ({ '/': pattern, exclude: true })),
      { '/': '*' },
    ];
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({
        applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] },
      });
    });
  }
  if (ANDROID_CERTIFICATE_FINGERPRINTS) {
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERTIFICATE_FINGERPRINTS,
    };
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  // Otherwise the web app would answer with index.html.
  router.use('/.well-known', () => {
    throw new NotFoundError('well-known file');
  });
  return router;
}
