import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createKeychainTokenStorage } from './keychainTokenStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const TOKENS = { userId: 'user', accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => jest.clearAllMocks());

it('stores tokens on this device only', async () => {
  await createKeychainTokenStorage().writeTokens(TOKENS);

  expect(setGenericPassword).toHaveBeenCalledWith('user', JSON.stringify(TOKENS), {
    service: 'app.riwaq.session',
    accessible: 'thisDeviceOnly',
  });
});

it('reads the keychain once', async () => {
  getGenericPassword.mockResolvedValueOnce({ password: JSON.stringify(TOKENS) });
  const tokenStorage = createKeychainTokenStorage();
  await tokenStorage.readTokens();

  expect(await tokenStorage.readTokens()).toEqual(TOKENS);
});

it('has no tokens when the keychain refuses to decrypt them', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await createKeychainTokenStorage().readTokens()).toBeNull();
});

it('removes the entry when tokens is null', async () => {
  await createKeychainTokenStorage().writeTokens(null);

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'app.riwaq.session' });
});
