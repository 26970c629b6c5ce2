import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import { readSettings } from '../settings';
import { createAppStoreClient, type AppStoreOptions } from './appStoreClient';
import { createGooglePlayClient, type GooglePlayOptions } from './googlePlayClient';
import type { StoreClients } from './storeClient';

/** PEM text. Line breaks may be written as `\n`, as they are in Google's JSON key file. */
const privateKeySchema = z.string().transform((pemText, context) => {
  try {
    return createPrivateKey(pemText.replaceAll('\\n', '\n'));
  } catch {
    context.addIssue('expected a PEM private key');
    return z.NEVER;
  }
});

const appStoreSettingsSchema = z.object({
  APP_STORE_BUNDLE_ID: z.string().min(1),
  APP_STORE_ISSUER_ID: z.string().min(1),
  APP_STORE_KEY_ID: z.string().min(1),
  APP_STORE_PRIVATE_KEY: privateKeySchema,
});

const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string().min(1),
  GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema,
});

function hasAnySetting(schema: z.ZodObject): boolean {
  return Object.keys(schema.shape).some(name => process.env[name]);
}

function readAppStoreOptions(): AppStoreOptions {
  const settings = readSettings(appStoreSettingsSchema);
  return {
    productionUrl: 'https://api.storekit.apple.com',
    sandboxUrl: 'https://api.storekit-sandbox.apple.com',
    bundleId: settings.APP_STORE_BUNDLE_ID,
    issuerId: settings.APP_STORE_ISSUER_ID,
    keyId: settings.APP_STORE_KEY_ID,
    privateKey: settings.APP_STORE_PRIVATE_KEY,
  };
}

function readGooglePlayOptions(): GooglePlayOptions {
  const settings = readSettings(googlePlaySettingsSchema);
  return {
    apiUrl: 'https://androidpublisher.googleapis.com',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    packageName: settings.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: settings.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: settings.GOOGLE_PLAY_PRIVATE_KEY,
  };
}

/** Omits a store that has no settings, and throws for one whose settings are incomplete. */
export function createStoreClients(): StoreClients {
  const clients: StoreClients = {};
  if (hasAnySetting(appStoreSettingsSchema)) {
    clients.app_store = createAppStoreClient(readAppStoreOptions());
  }
  if (hasAnySetting(googlePlaySettingsSchema)) {
    clients.google_play = createGooglePlayClient(readGooglePlayOptions());
  }
  return clients;
}
