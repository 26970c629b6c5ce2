import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { SessionTokens } from '@riwaq/core';

export const STORAGE_DATABASE_NAME = 'riwaq';

export type KeyValueStorage = Pick<AsyncStorage, 'getItem' | 'setItem' | 'removeItem'>;

export interface TokenStorage {
  /** How the refresh token travels. With `cookie`, the app never sees it. */
  transport: 'body' | 'cookie';
  readTokens(): Promise<SessionTokens | null>;
  writeTokens(tokens: SessionTokens | null): Promise<void>;
}

export function createMemoryTokenStorage(transport: TokenStorage['transport']): TokenStorage {
  let storedTokens: SessionTokens | null = null;
  return {
    transport,
    readTokens: async () => storedTokens,
    async writeTokens(tokens) {
      storedTokens = tokens;
    },
  };
}
