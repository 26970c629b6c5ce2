import { FINDER_PATHS, ONBOARDING_PATHS, TEAM_PATHS } from '@riwaq/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../dev/seed/seedIds';
import { buildOrganization, buildUser } from '../../../dev/standIn/accountFixtures';
import {
  addEmptyPortalRoutes,
  buildListingRequest,
  buildReceivedInvitation,
} from '../../../dev/standIn/portalFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { pressControl } from '../../../dev/testing/app/formActions';

function createApp(options = {}) {
  const app = createTestApp(options);
  addEmptyPortalRoutes(app.server);
  return app;
}

async function fillApplicantFields() {
  fireEvent.changeText(await screen.findByLabelText('Your role there'), 'Imam');
  fireEvent.changeText(screen.getByLabelText('How can we check?'), 'Ring the office.');
}

describe('registration', () => {
  async function openDuplicatesStep(app) {
    await app.openPath('/register');
    await pressControl('Use my location');
    await screen.findByRole('button', { name: 'Zoom in' });
    await pressControl('Continue');
  }

  async function fillDetailsStep(app) {
    await openDuplicatesStep(app);
    await pressControl('Mine isn’t listed');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Masjid as-Salam');
    fireEvent.changeText(screen.getByLabelText('Address'), '1 Dock Road');
  }

  it('asks an unverified user to confirm their email', async () => {
    await createApp({ user: buildUser({ isEmailVerified: false }) }).openPath('/register');

    expect(await screen.findByText('Confirm your email first')).toBeOnTheScreen();
  });

  it('requires a position', async () => {
    await createApp().openPath('/register');

    await pressControl('Continue');

    expect(
      await screen.findByText('Set the pin with your location, a city or the map.'),
    ).toBeOnTheScreen();
  });

  it('offers to claim an unclaimed listing nearby', async () => {
    const app = createApp();
    const listing = { ...buildOrganization({ isClaimed: false }), distanceKm: 0.1 };
    app.server.addRoute('GET', FINDER_PATHS.search, () => ({ items: [listing], nextCursor: null }));

    await openDuplicatesStep(app);

    expect(await screen.findByLabelText('Claim Masjid an-Noor')).toBeOnTheScreen();
  });

  it('requires the time zone to be confirmed', async () => {
    await fillDetailsStep(createApp());

    await pressControl('Continue');

    expect(
      await screen.findByText('Confirm the local time, or change the time zone.'),
    ).toBeOnTheScreen();
  });

  it('sends the values of every step with the suggested time zone', async () => {
    const app = createApp();
    app.server.addRoute('PUT', ONBOARDING_PATHS.newOrganization, () => undefined);
    await fillDetailsStep(app);
    fireEvent.press(screen.getByRole('checkbox'));
    await pressControl('Continue');
    await fillApplicantFields();

    await pressControl('Register');

    await waitFor(() =>
      expect(app.server.listRequests('PUT', ONBOARDING_PATHS.newOrganization)).toMatchObject([
        {
          body: {
            name: 'Masjid as-Salam',
            position: { latitude: 51.5205 },
            timeZone: 'Europe/London',
            applicantTitle: 'Imam',
          },
        },
      ]),
    );
  });
});

describe('a request', () => {
  it('is shown as in review after a claim is sent', async () => {
    const app = createApp({ organizations: [buildOrganization({ isClaimed: false })] });
    const requests = [];
    app.server.addRoute('GET', ONBOARDING_PATHS.ownRequests, () => requests);
    app.server.addRoute(
      'PUT',
      ONBOARDING_PATHS.claim,
      () => void requests.push(buildListingRequest({ kind: 'claim' })),
    );
    await app.openPath(`/claim/${SEED_MOSQUE_ID}`);
    await fillApplicantFields();

    await pressControl('Send claim');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('shows the reason for its rejection', async () => {
    const app = createApp();
    app.server.addRoute('GET', ONBOARDING_PATHS.ownRequests, () => [
      buildListingRequest({ status: 'rejected', rejectionReason: 'Nobody answered.' }),
    ]);

    await app.openPath('/roles');

    expect(await screen.findByText('Nobody answered.')).toBeOnTheScreen();
  });
});

describe('joining', () => {
  it('shows the invitation of a typed code', async () => {
    const app = createApp();
    app.server.addRoute('GET', '/invitations/ABCDE23456', () => buildReceivedInvitation());
    await app.openPath('/join');
    fireEvent.changeText(await screen.findByLabelText('Invitation code'), 'abcde-23456');

    await pressControl('Continue');

    expect(await screen.findByText('Yusuf Karim invites you to join')).toBeOnTheScreen();
  });

  it('says that a redeemed code waits for an admin', async () => {
    const app = createApp();
    const invitation = buildReceivedInvitation();
    app.server.addRoute('GET', TEAM_PATHS.receivedInvitation, () => invitation);
    app.server.addRoute('PUT', TEAM_PATHS.redemption, () =>
      Object.assign(invitation, { status: 'redeemed' }),
    );
    await app.openPath('/join?code=ABCDE23456');

    await pressControl('Ask to join');

    expect(await screen.findByText(/An admin now needs to confirm you/)).toBeOnTheScreen();
  });

  it('explains an expired link', async () => {
    const app = createApp();
    app.server.addRoute('GET', TEAM_PATHS.receivedInvitation, () => {
      throw new StandInError(409, 'INVITATION_EXPIRED');
    });

    await app.openPath('/join?code=ABCDE23456');

    expect(
      await screen.findByText('This invitation has expired. Ask for a new one.'),
    ).toBeOnTheScreen();
  });
});

it('tells a guest how to accept an invitation', async () => {
  await createTestApp({ isGuest: true }).openPath('/join?code=ABCDE23456');

  expect(await screen.findByText('You need an account to accept')).toBeOnTheScreen();
});
