import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { addEmptyPortalRoutes } from '../../dev/standIn/portalFixtures';
import { createTestApp } from '../../dev/testing/app/createTestApp';

function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

it('returns from a deep link to the route’s tab', async () => {
  await createTestApp().openPath('/tasbih/history');
  await screen.findByRole('button', { name: 'Back' });

  pressBackButton();

  expect(await screen.findByRole('heading', { name: 'Tools' })).toBeOnTheScreen();
});

it('returns to a wizard’s previous step', async () => {
  const app = createTestApp();
  addEmptyPortalRoutes(app.server);
  await app.openPath('/register');
  fireEvent.press(await screen.findByRole('button', { name: 'Use my location' }));
  await screen.findByRole('button', { name: 'Zoom in' });
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByRole('button', { name: 'Mine isn’t listed' });

  pressBackButton();

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

it('leaves the app from the first sign-in screen', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp');
  await createTestApp({ isGuest: true }).openPath('/sign-in');
  await screen.findByLabelText('Password');

  pressBackButton();

  expect(exitApp).toHaveBeenCalled();
});
