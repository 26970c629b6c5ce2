import { render, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import { useAnimatedSensor } from 'react-native-reanimated';
import { nativeCompass } from './nativeCompass';

jest.mock('react-native-compass-heading', () => ({
  start: jest.fn(async () => true),
  stop: jest.fn(async () => undefined),
}));
jest.mock('react-native-reanimated', () => ({ SensorType: {}, useAnimatedSensor: jest.fn() }));

it.each([
  [5, false],
  [60, true],
])('reports a heading with accuracy %d as needsCalibration %s', (accuracy, needsCalibration) => {
  const listener = jest.fn();
  nativeCompass.subscribe(listener);
  const [, emitReading] = CompassHeading.start.mock.lastCall;

  emitReading({ heading: 119, accuracy });

  expect(listener).toHaveBeenCalledWith({ magneticHeading: 119, needsCalibration });
});

it('stops the sensor when the subscription is cancelled', () => {
  const unsubscribe = nativeCompass.subscribe(jest.fn());

  unsubscribe();

  expect(CompassHeading.stop).toHaveBeenCalled();
});

it('logs the error of a sensor that refuses to start', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  CompassHeading.start.mockRejectedValueOnce(new Error('failed_start'));

  nativeCompass.subscribe(jest.fn());

  await waitFor(() => expect(logError).toHaveBeenCalledWith(new Error('failed_start')));
});

if (Platform.OS === 'android') {
  it.each([
    [0, false],
    [48, false],
    [300, true],
  ])('reports a field of %d microteslas as interference %s', (z, hasInterference) => {
    jest.useFakeTimers();
    useAnimatedSensor.mockReturnValue({ sensor: { get: () => ({ x: 0, y: 0, z }) } });
    const onChange = jest.fn();
    render(<nativeCompass.InterferenceMonitor onChange={onChange} />);

    jest.runOnlyPendingTimers();

    expect(onChange).toHaveBeenCalledWith(hasInterference);
  });
}
