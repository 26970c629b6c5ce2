import { ONBOARDING_PATHS, PROFILE_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SEED_MOSQUE_ID } from '../../../dev/seed/seedIds';
import {
  buildMembership,
  buildOrganization,
  buildUser,
} from '../../../dev/standIn/accountFixtures';
import {
  addEmptyPortalRoutes,
  buildListingRequest,
  buildPortalOverview,
} from '../../../dev/standIn/portalFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

const PORTAL_PATH = `/portal/${SEED_MOSQUE_ID}`;

function createApp(organization = {}, membership = {}) {
  const app = createTestApp({
    user: buildUser({ memberships: [buildMembership('mosque_admin', membership)] }),
    organizations: [buildOrganization(organization)],
  });
  addEmptyPortalRoutes(app.server);
  for (const path of Object.values(PROFILE_PATHS)) {
    app.server.addRoute('PUT', path, () => undefined);
    app.server.addRoute('POST', path, () => undefined);
  }
  return app;
}

async function waitForPutBody({ server }, path) {
  await waitFor(() => expect(server.listRequests('PUT', path)).toHaveLength(1));
  return server.listRequests('PUT', path)[0].body;
}

function setPickedPhoto({ services }, byteCount = 1000) {
  services.filePicker.pickImages = async () => [
    { name: 'dome.jpg', byteCount, appendTo: () => undefined },
  ];
}

describe('the overview', () => {
  it('shows how far the timetable reaches', async () => {
    const app = createApp();
    app.server.addRoute('GET', PROFILE_PATHS.overview, () =>
      buildPortalOverview({ lastEnteredDate: '2027-01-31' }),
    );

    await app.openPath('/portal');

    expect(await screen.findByText('25 days')).toBeOnTheScreen();
  });

  it('counts the completed set-up steps', async () => {
    await createApp({ about: 'Welcome' }).openPath('/portal');

    expect(await screen.findByText('1 of 8 done')).toBeOnTheScreen();
  });

  it('says that a pending mosque waits for approval', async () => {
    const app = createApp({}, { listingStatus: 'pending' });
    app.server.addRoute('GET', ONBOARDING_PATHS.ownRequests, () => [buildListingRequest()]);

    await app.openPath('/portal');

    expect(await screen.findByText(/Waiting for approval/)).toBeOnTheScreen();
  });

  it('offers a review to a pending mosque that has no request', async () => {
    await createApp({}, { listingStatus: 'pending' }).openPath('/portal');

    expect(await screen.findByText('Send for review')).toBeOnTheScreen();
  });
});

describe('the profile', () => {
  it('previews the article as formatted text', async () => {
    await createApp().openPath(`${PORTAL_PATH}/profile`);
    fireEvent.changeText(await screen.findByLabelText('About'), '## Visiting');

    fireEvent.press(screen.getByText('Preview'));

    expect(await screen.findByText('Visiting')).toBeOnTheScreen();
  });

  it('saves a changed website', async () => {
    const app = createApp();
    await app.openPath(`${PORTAL_PATH}/profile`);
    fireEvent.changeText(await screen.findByLabelText('Website'), 'example.org');

    fireEvent.press(screen.getByText('Save'));

    expect(await waitForPutBody(app, PROFILE_PATHS.profile)).toMatchObject({
      website: 'https://example.org',
    });
  });
});

describe('the sidebar', () => {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1360 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it('asks before leaving a form with unsaved changes', async () => {
    await createApp().openPath(`${PORTAL_PATH}/media-links`);
    fireEvent.changeText(await screen.findByLabelText('Mixlr link'), 'an-noor');

    fireEvent.press(await screen.findByText('Staff'));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  const STAFF = ['Adam', 'Bilal'].map(name => ({
    id: name,
    name,
    title: 'Imam',
    biography: '',
    imageId: null,
  }));

  it('shows a person who is added offline', async () => {
    const app = createApp();
    await app.openPath(`${PORTAL_PATH}/staff`);
    fireEvent.press(await screen.findByText('Add a person'));
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Musa Adeyemi');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Imam');
    act(() => app.services.connectivity.setConnected(false));

    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText('Musa Adeyemi')).toBeOnTheScreen();
  });

  it('moves a person earlier', async () => {
    const app = createApp({ staff: STAFF });
    await app.openPath(`${PORTAL_PATH}/staff`);

    fireEvent.press(await screen.findByLabelText('Move Bilal earlier'));

    expect(await waitForPutBody(app, PROFILE_PATHS.staffOrder)).toEqual({
      itemIds: ['Bilal', 'Adam'],
    });
  });
});

it('saves a chosen facility', async () => {
  const app = createApp();
  await app.openPath(`${PORTAL_PATH}/facilities`);
  fireEvent.press(await screen.findByText('Parking'));

  fireEvent.press(screen.getByText('Save'));

  expect(await waitForPutBody(app, PROFILE_PATHS.facilities)).toMatchObject({
    facilities: [{ kind: 'parking' }],
  });
});

describe('the gallery', () => {
  it('refuses a photo above 15 MB without uploading it', async () => {
    const app = createApp();
    setPickedPhoto(app, 16_000_000);
    await app.openPath(`${PORTAL_PATH}/gallery`);

    fireEvent.press(await screen.findByText('Choose photos'));

    await screen.findByText('This photo is over 15 MB. Choose a smaller one.');
    expect(app.server.listRequests('POST', PROFILE_PATHS.galleryItem)).toEqual([]);
  });

  it('retries a failed upload with the same id', async () => {
    const app = createApp();
    setPickedPhoto(app);
    app.server.addRoute(
      'POST',
      PROFILE_PATHS.galleryItem,
      jest.fn().mockRejectedValueOnce(new StandInError(500, 'INTERNAL_ERROR')),
    );
    await app.openPath(`${PORTAL_PATH}/gallery`);
    fireEvent.press(await screen.findByText('Choose photos'));

    fireEvent.press(await screen.findByLabelText('Try dome.jpg again'));

    await screen.findByText('dome.jpg added');
    const [firstAttempt, secondAttempt] = app.server.listRequests(
      'POST',
      PROFILE_PATHS.galleryItem,
    );
    expect(secondAttempt.path).toBe(firstAttempt.path);
  });

  it('saves a caption', async () => {
    const app = createApp({ gallery: [{ id: 'item', imageId: 'image', caption: '' }] });
    await app.openPath(`${PORTAL_PATH}/gallery`);
    fireEvent.press(await screen.findByText('Add a caption'));
    fireEvent.changeText(await screen.findByLabelText('Caption'), 'The dome');

    fireEvent.press(screen.getByText('Save'));

    expect(await waitForPutBody(app, PROFILE_PATHS.galleryItem)).toEqual({ caption: 'The dome' });
  });
});

describe('media links', () => {
  it('saves the username in a pasted Mixlr link', async () => {
    const app = createApp();
    await app.openPath(`${PORTAL_PATH}/media-links`);
    fireEvent.changeText(await screen.findByLabelText('Mixlr link'), 'https://mixlr.com/an-noor');

    fireEvent.press(screen.getByText('Save'));

    expect(await waitForPutBody(app, PROFILE_PATHS.mediaLinks)).toEqual({
      youtubeChannelId: null,
      mixlrUsername: 'an-noor',
    });
  });

  it('says what to paste in place of a YouTube handle', async () => {
    await createApp().openPath(`${PORTAL_PATH}/media-links`);
    fireEvent.changeText(
      await screen.findByLabelText('YouTube channel link'),
      'youtube.com/@annoor',
    );

    fireEvent.press(screen.getByText('Save'));

    expect(await screen.findByText(/Paste a link like youtube.com\/channel/)).toBeOnTheScreen();
  });
});
