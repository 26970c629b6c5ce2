import { AUTH_PATHS } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

async function submitCredentials(email) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), 'a password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

it('opens the next path after signing in', async () => {
  await createTestApp({ isGuest: true }).openPath('/sign-in?next=/unsent-changes');

  await submitCredentials('member@riwaq.test');

  expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
});

it('returns a guest to the page that led to sign-in', async () => {
  await createTestApp({ isGuest: true }).openPath('/sign-in?next=/tools');

  fireEvent.press(await screen.findByText('Continue as guest'));

  expect(await screen.findByText('Qibla')).toBeOnTheScreen();
});

it('shows an invalid email beside its field', async () => {
  await createTestApp({ isGuest: true }).openPath('/');

  await submitCredentials('member');

  expect(await screen.findByText('Enter an email like name@example.org.')).toBeOnTheScreen();
});

it('keeps the email after a wrong password', async () => {
  const app = createTestApp({ isGuest: true });
  app.server.addRoute('POST', AUTH_PATHS.signIn, () => {
    throw new StandInError(401, 'INVALID_CREDENTIALS');
  });
  await app.openPath('/');

  await submitCredentials('member@riwaq.test');

  await screen.findByText('That email and password don’t match.');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('member@riwaq.test');
});
