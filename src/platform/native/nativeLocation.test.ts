import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { nativeLocation } from './nativeLocation';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(onSuccess =>
    onSuccess({ coords: { latitude: 51.52, longitude: -0.06, accuracy: 20 } }),
  ),
}));

function reportTimeout(_onSuccess, onError) {
  onError({ code: 3 });
}

it('asks for foreground location only', async () => {
  await nativeLocation.requestPosition();

  expect(requestMultiple).toHaveBeenLastCalledWith(
    Platform.select({
      ios: ['ios.permission.LOCATION_WHEN_IN_USE'],
      android: [
        'android.permission.ACCESS_FINE_LOCATION',
        'android.permission.ACCESS_COARSE_LOCATION',
      ],
    }),
  );
});

it('finds the position when only approximate location is granted', async () => {
  requestMultiple.mockResolvedValueOnce({ fine: 'denied', coarse: 'granted' });

  expect(await nativeLocation.requestPosition()).toEqual({
    status: 'found',
    coordinates: { latitude: 51.52, longitude: -0.06 },
  });
});

it.each([
  ['refuses', 'blocked'],
  ['dismisses', 'denied'],
])('reports denied when the user %s the prompt', async (_action, status) => {
  requestMultiple.mockResolvedValueOnce({ location: status });

  expect(await nativeLocation.requestPosition()).toEqual({ status: 'denied' });
});

it('asks GPS when the network gives no position', async () => {
  Geolocation.getCurrentPosition.mockImplementationOnce(reportTimeout);

  await nativeLocation.requestPosition();

  expect(Geolocation.getCurrentPosition.mock.lastCall[2].enableHighAccuracy).toBe(true);
});

it('reports unavailable when GPS also times out', async () => {
  Geolocation.getCurrentPosition
    .mockImplementationOnce(reportTimeout)
    .mockImplementationOnce(reportTimeout);

  expect(await nativeLocation.requestPosition()).toEqual({ status: 'unavailable' });
});

it('has no permission before the first prompt', async () => {
  checkMultiple.mockResolvedValueOnce({ location: 'denied' });

  expect(await nativeLocation.hasPermission()).toBe(false);
});
