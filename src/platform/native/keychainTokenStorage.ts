import type { SessionTokens } from '@riwaq/core';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../storage';

const KEYCHAIN_SERVICE = 'app.riwaq.session';

/** An entry that cannot be decrypted, as after Android resets its keystore, leads to sign-in. */
async function readStoredTokens(): Promise<SessionTokens | null> {
  try {
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
    return credentials ? (JSON.parse(credentials.password) as SessionTokens) : null;
  } catch (error) {
    console.error(error);
    return null;
  }
}

export function createKeychainTokenStorage(): TokenStorage {
  // Every request needs the access token, and a keychain read is slow on Android.
  let cachedTokens: SessionTokens | null | undefined;

  return {
    transport: 'body',
    async readTokens() {
      if (cachedTokens === undefined) {
        cachedTokens = await readStoredTokens();
      }
      return cachedTokens;
    },
    async writeTokens(tokens) {
      cachedTokens = tokens;
      if (tokens) {
        await setGenericPassword(tokens.userId, JSON.stringify(tokens), {
          service: KEYCHAIN_SERVICE,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        });
      } else {
        await resetGenericPassword({ service: KEYCHAIN_SERVICE });
      }
    },
  };
}
