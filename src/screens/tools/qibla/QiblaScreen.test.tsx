import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';

const NEW_YORK = { latitude: 40.7128, longitude: -74.0059 };

function createNewYorkApp() {
  const app = createTestApp({ isGuest: true });
  app.services.location.setResult({ status: 'found', coordinates: NEW_YORK });
  return app;
}

async function openCompass(app = createNewYorkApp()) {
  await app.openPath('/qibla');
  await waitFor(() => expect(app.services.compass.isRunning()).toBe(true));
  return app;
}

function emitHeading(app, magneticHeading, needsCalibration = false) {
  act(() => app.services.compass.emitReading({ magneticHeading, needsCalibration }));
}

async function openWithStoredPosition(position) {
  const app = createTestApp({ isGuest: true });
  await app.services.storage.setItem('state.location', JSON.stringify({ position }));
  await app.openPath('/qibla');
}

it.each([
  [71, 'You’re facing the qibla'],
  [58.5, 'Turn right 12°'],
  [100.5, 'Turn left 30°'],
])('in New York at magnetic heading %d says "%s"', async (magneticHeading, expectedText) => {
  const app = await openCompass();

  emitHeading(app, magneticHeading);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('gives one haptic tick while the heading jitters around the qibla', async () => {
  const app = await openCompass();
  const playFeedback = jest.spyOn(app.services.haptics, 'playFeedback');

  [90, 73, 74.5, 73, 71].forEach(heading => emitHeading(app, heading));

  expect(playFeedback.mock.calls).toEqual([['tick']]);
});

it('does not re-render the compass for a change of heading', async () => {
  const app = createNewYorkApp();
  const InterferenceMonitor = jest.fn(() => null);
  app.services.compass.InterferenceMonitor = InterferenceMonitor;
  await openCompass(app);
  emitHeading(app, 10);
  InterferenceMonitor.mockClear();

  [20, 30, 40].forEach(heading => emitHeading(app, heading));

  expect(InterferenceMonitor).not.toHaveBeenCalled();
});

it('prompts for calibration after an inaccurate reading', async () => {
  const app = await openCompass();

  emitHeading(app, 10, true);

  expect(screen.getByText('Compass needs calibrating')).toBeOnTheScreen();
});

it('prompts for calibration during magnetic interference', async () => {
  const app = createNewYorkApp();
  app.services.compass.InterferenceMonitor = function InterferenceMonitor({ onChange }) {
    useEffect(() => onChange(true), [onChange]);
  };

  await openCompass(app);

  expect(await screen.findByText('Compass needs calibrating')).toBeOnTheScreen();
});

it('shows the bearing as a number without a magnetometer', async () => {
  await openCompass();

  await screen.findByText('No compass found');

  expect(screen.getByText('58°')).toBeOnTheScreen();
});

it('starts the sensor from a button when access requires a gesture', async () => {
  const app = createNewYorkApp();
  jest.spyOn(app.services.compass, 'requestAccess').mockResolvedValueOnce('gestureRequired');
  await app.openPath('/qibla');

  fireEvent.press(await screen.findByText('Turn on the compass'));

  await waitFor(() => expect(app.services.compass.isRunning()).toBe(true));
});

it('stops the sensor when the screen is left', async () => {
  const app = await openCompass();

  fireEvent.press(screen.getByLabelText('Back'));
  await screen.findByText('Start reading');

  expect(app.services.compass.isRunning()).toBe(false);
});

it('offers the city picker without a position', async () => {
  await createTestApp({ isGuest: true }).openPath('/qibla');

  expect(await screen.findByRole('button', { name: 'Choose a city' })).toBeOnTheScreen();
});

it('uses the last position when the device cannot be located', async () => {
  await openWithStoredPosition({ ...NEW_YORK, timeZone: 'America/New_York', cityName: null });

  expect(await screen.findByText('Last known location · 10,306 km to Makkah')).toBeOnTheScreen();
});

it('warns that a city is too imprecise near the Kaaba', async () => {
  await openWithStoredPosition({
    latitude: 21.43,
    longitude: 39.83,
    timeZone: 'Asia/Riyadh',
    cityName: 'Mecca',
  });

  expect(await screen.findByText(/This close to the Kaaba/)).toBeOnTheScreen();
});
