import { generateKeyPairSync } from 'node:crypto';
import { createStoreClients } from './createStoreClients';

function stubAppStoreSettings(privateKeyText) {
  vi.stubEnv('APP_STORE_BUNDLE_ID', 'app.riwaq');
  vi.stubEnv('APP_STORE_ISSUER_ID', 'issuer-id');
  vi.stubEnv('APP_STORE_KEY_ID', 'key-id');
  vi.stubEnv('APP_STORE_PRIVATE_KEY', privateKeyText);
}

afterEach(() => vi.unstubAllEnvs());

it('creates no client without settings', () => {
  expect(createStoreClients()).toEqual({});
});

it('accepts a private key with escaped line breaks', () => {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  stubAppStoreSettings(privateKey.export({ type: 'pkcs8', format: 'pem' }).replaceAll('\n', '\\n'));

  expect(Object.keys(createStoreClients())).toEqual(['app_store']);
});

it('names a missing setting', () => {
  stubAppStoreSettings(undefined);

  expect(createStoreClients).toThrow('APP_STORE_PRIVATE_KEY (not set)');
});

it('names a private key that cannot be parsed', () => {
  stubAppStoreSettings('AuthKey.p8');

  expect(createStoreClients).toThrow('APP_STORE_PRIVATE_KEY (expected a PEM private key)');
});
