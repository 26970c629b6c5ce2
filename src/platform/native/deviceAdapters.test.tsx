// The adapters that ask for nothing, so that the user can neither refuse nor cancel.
import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales } from 'react-native-localize';
import { getNativeDeviceDetails } from './getNativeDeviceDetails';
import { nativeConnectivity } from './nativeConnectivity';
import { nativeHaptics } from './nativeHaptics';
import { nativeLocale } from './nativeLocale';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getLocales: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.0',
  getBuildNumber: () => '7',
  getSystemName: () => 'Android',
  getSystemVersion: () => '16',
  getBrand: () => 'Google',
  getModel: () => 'Pixel 9',
}));

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementationOnce(emitState => emitState({ isConnected }));
  const listener = jest.fn();

  nativeConnectivity.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

it.each([
  ['tick', 'impactLight'],
  ['success', 'notificationSuccess'],
])('plays %s feedback as %s', (kind, expectedType) => {
  nativeHaptics.playFeedback(kind);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});

it('uses the first of the device’s languages', () => {
  getLocales.mockReturnValueOnce([{ languageTag: 'ar-EG' }, { languageTag: 'en-GB' }]);

  expect(nativeLocale.getLanguageTag()).toBe('ar-EG');
});

it('lays Arabic out from right to left', () => {
  render(<nativeLocale.LanguageRoot language="ar" />);

  expect(screen.root).toHaveStyle({ direction: 'rtl' });
});

it('describes the build and the device', () => {
  expect(getNativeDeviceDetails()).toEqual({
    appVersion: '1.0 (7)',
    system: 'Android 16',
    model: 'Google Pixel 9',
  });
});
