import {
  ACCOUNT_PATHS,
  changeEmailSchema,
  changeLanguageSchema,
  changeNameSchema,
} from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../dev/seed/seedIds';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

async function openAccount() {
  const user = buildUser();
  const app = createTestApp({ user });
  const addUpdateRoute = (path, schema) =>
    app.server.addRoute('PUT', path, ({ body }) => void Object.assign(user, schema.parse(body)));
  addUpdateRoute(ACCOUNT_PATHS.name, changeNameSchema);
  addUpdateRoute(ACCOUNT_PATHS.email, changeEmailSchema);
  addUpdateRoute(ACCOUNT_PATHS.language, changeLanguageSchema);
  await app.openPath('/account');
  await screen.findByText('Amina Rahman');
  return { ...app, user };
}

describe('Account', () => {
  it('shows a changed name', async () => {
    await openAccount();
    fireEvent.press(screen.getByLabelText('Edit your name'));

    fireEvent.changeText(screen.getByLabelText('Name'), 'Amina Karim');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Amina Karim')).toBeOnTheScreen();
  });

  it('shows a changed email', async () => {
    await openAccount();
    fireEvent.press(screen.getByText('Change email'));

    fireEvent.changeText(screen.getByLabelText('New email'), 'amina@example.org');
    fireEvent.changeText(screen.getByLabelText('Current password'), 'correct horse');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('amina@example.org')).toBeOnTheScreen();
  });

  it('shows that the current password is wrong', async () => {
    const { server } = await openAccount();
    server.addRoute('PUT', ACCOUNT_PATHS.password, () => {
      throw new StandInError(400, 'VALIDATION_FAILED', {
        issues: [{ path: 'currentPassword', messageKey: 'incorrectPassword' }],
      });
    });
    fireEvent.press(screen.getByText('Change password'));

    fireEvent.changeText(screen.getByLabelText('Current password'), 'wrong');
    fireEvent.changeText(screen.getByLabelText('New password'), 'battery staple');
    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('That isn’t your current password.')).toBeOnTheScreen();
  });

  it('applies the dark colour scheme', async () => {
    await openAccount();

    fireEvent.press(screen.getByText('Dark'));

    expect(screen.getByText('Appearance')).toHaveStyle({ color: '#F5F3FF' });
  });

  it('saves a language that was chosen offline to the account on reconnection', async () => {
    const { user, services } = await openAccount();
    act(() => services.connectivity.setConnected(false));
    fireEvent.press(screen.getByText('Language'));
    fireEvent.press(screen.getByText('العربية'));
    await screen.findByText('المظهر');

    act(() => services.connectivity.setConnected(true));

    await waitFor(() => expect(user.language).toBe('ar'));
  });

  it('keeps the account’s language on a device that follows its system language', async () => {
    const { server, openPath } = createTestApp({ user: buildUser({ language: 'ar' }) });
    server.addRoute('PUT', ACCOUNT_PATHS.language, () => undefined);

    await openPath('/account');

    await screen.findByText('Amina Rahman');
    expect(server.listRequests('PUT', ACCOUNT_PATHS.language)).toEqual([]);
  });

  it('exports the server’s records with the device’s bookmarks and tasbih counts', async () => {
    const { server, services, openPath } = createTestApp();
    server.addRoute('GET', ACCOUNT_PATHS.export, () => ({ ideas: [{ text: 'Widgets' }] }));
    const shareFile = jest.spyOn(services.sharing, 'shareFile');
    await services.storage.setItem('state.quran', '{"bookmarks":[{"surah":2,"ayah":255}]}');
    await services.storage.setItem('state.tasbih', '{"counters":[{"count":21}]}');
    await openPath('/account');
    const exportRow = await screen.findByText('Export my data');

    await act(() => fireEvent.press(exportRow));

    expect(JSON.parse(await shareFile.mock.lastCall[0].blob.text())).toMatchObject({
      account: { ideas: [{ text: 'Widgets' }] },
      device: {
        quran: { bookmarks: [{ surah: 2, ayah: 255 }] },
        tasbih: { counters: [{ count: 21 }] },
      },
    });
  });
});

describe('a guest', () => {
  it.each([
    ['Privacy', 'No ads. No tracking.'],
    ['Credits', 'GeoNames'],
    ['Diagnostics', 'Test phone'],
    ['Calculation and time format', '12-hour'],
  ])('reaches %s from Tools', async (rowTitle, expectedText) => {
    await createTestApp({ isGuest: true }).openPath('/tools');

    fireEvent.press(await screen.findByLabelText('Settings'));
    fireEvent.press(await screen.findByText(rowTitle));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('copies the diagnostics', async () => {
    const { services, openPath } = createTestApp({ isGuest: true });
    const copyText = jest.spyOn(services.sharing, 'copyText');
    await openPath('/diagnostics');

    fireEvent.press(await screen.findByText('Copy details'));

    await screen.findByText('Copied');
    expect(copyText.mock.lastCall[0]).toContain('App version: 1.0 (1)\nDevice: Test phone');
  });
});

describe('Following', () => {
  it('sets the home mosque', async () => {
    await createTestApp({ followedIds: [SEED_MOSQUE_ID] }).openPath('/account/following');

    fireEvent.press(await screen.findByText('Set as home'));

    expect(await screen.findByText('Home mosque')).toBeOnTheScreen();
  });

  it('restores the home mosque when unfollowing offline is undone', async () => {
    const { services, openPath } = createTestApp({
      user: buildUser({ homeMosqueId: SEED_MOSQUE_ID }),
    });
    await openPath('/account/following');
    await screen.findByText('Home mosque');
    act(() => services.connectivity.setConnected(false));
    fireEvent.press(screen.getByText('Unfollow'));
    await screen.findByText('You aren’t following anyone yet');

    fireEvent.press(await screen.findByText('Undo'));

    expect(await screen.findByText('Home mosque')).toBeOnTheScreen();
  });
});

describe('Delete account', () => {
  async function openDeletion(previewOverrides) {
    const { server, openPath } = createTestApp();
    server.addRoute('GET', ACCOUNT_PATHS.deletion, () => ({
      soleAdminOrganizations: [],
      hasRenewingSubscription: false,
      ...previewOverrides,
    }));
    server.addRoute('POST', ACCOUNT_PATHS.deletion, () => undefined);
    await openPath('/account/delete');
    return server;
  }

  async function submitPassword() {
    fireEvent.changeText(await screen.findByLabelText('Current password'), 'correct horse');
    fireEvent.press(screen.getByText('Delete my account'));
  }

  it('returns to sign-in after deleting', async () => {
    await openDeletion();
    await submitPassword();

    fireEvent.press(await screen.findByText('Delete for good'));

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('sends nothing when the confirmation is cancelled', async () => {
    const server = await openDeletion();
    await submitPassword();
    const cancelButton = await screen.findByText('Cancel');

    await act(() => fireEvent.press(cancelButton));

    expect(server.listRequests('POST', ACCOUNT_PATHS.deletion)).toEqual([]);
  });

  it('lists a sole admin’s organization instead of the form', async () => {
    await openDeletion({
      soleAdminOrganizations: [{ id: SEED_MOSQUE_ID, name: 'Masjid an-Noor', type: 'mosque' }],
    });

    await screen.findByText('Masjid an-Noor');

    expect(screen.queryByText('Delete my account')).toBeNull();
  });

  it('warns that a subscription keeps renewing', async () => {
    await openDeletion({ hasRenewingSubscription: true });

    expect(await screen.findByText(/This doesn’t cancel Premium/)).toBeOnTheScreen();
  });
});
