import { CURRENT_USER_PATHS, ORGANIZATION_PATHS } from '@riwaq/core';
import { screen, waitFor } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../dev/seed/seedIds';
import { buildOrganization } from '../../../dev/standIn/accountFixtures';
import { buildEnteredDay, buildTimetable } from '../../../dev/standIn/prayerFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';
import { pressUniqueControl } from '../../../dev/testing/app/formActions';

const DETAIL_PATH = `/mosques/${SEED_MOSQUE_ID}`;
const ENTERED_TIMETABLE = buildTimetable({
  enteredDays: [buildEnteredDay('2027-01-07', { asr: ['13:52', '14:15'] })],
});

async function openDetail(overrides = {}, fixtures = {}) {
  const app = createTestApp({ organizations: [buildOrganization(overrides)], ...fixtures });
  await app.openPath(DETAIL_PATH);
  await screen.findByRole('tab', { name: 'About' });
  return app;
}

describe('content', () => {
  it('shows entered times as set by the mosque', async () => {
    await openDetail({ timetable: ENTERED_TIMETABLE });

    expect(screen.getByLabelText('Today’s times')).toHaveTextContent(/Set by mosque.*13:5214:15/);
  });

  it('labels calculated times', async () => {
    await openDetail();

    expect(screen.getByText('Calculated')).toBeOnTheScreen();
  });

  it('shows a followed mosque’s times when its detail cannot load', async () => {
    const app = createTestApp({
      organizations: [buildOrganization({ timetable: ENTERED_TIMETABLE })],
      followedIds: [SEED_MOSQUE_ID],
    });
    app.server.addRoute('GET', ORGANIZATION_PATHS.detail, () => {
      throw new StandInError(500, 'INTERNAL_ERROR');
    });

    await app.openPath(DETAIL_PATH);

    expect(await screen.findByText('14:15')).toBeOnTheScreen();
  });

  it('reports an unknown organization', async () => {
    await createTestApp({ organizations: [] }).openPath(DETAIL_PATH);

    expect(await screen.findByText('We couldn’t find that')).toBeOnTheScreen();
  });

  it('links from an unknown organization to Home', async () => {
    await createTestApp({ organizations: [] }).openPath(DETAIL_PATH);

    expect(await screen.findByText('Go to Home')).toBeOnTheScreen();
  });

  it('renders the about article as markdown', async () => {
    await openDetail({ about: 'Open **every day**' });

    await pressUniqueControl('tab', 'About');

    expect(screen.getByText('every day')).toBeOnTheScreen();
  });

  it('shows staff biographies', async () => {
    await openDetail({
      staff: [
        {
          id: '1',
          name: 'Yusuf Karim',
          title: 'Imam',
          biography: 'Studied in Fez.',
          imageId: null,
        },
      ],
    });

    await pressUniqueControl('tab', 'Staff');

    expect(screen.getByText('Studied in Fez.')).toBeOnTheScreen();
  });

  it('shows a facility under the name that its admin gave it', async () => {
    await openDetail({ facilities: [{ id: '1', kind: 'other', name: 'Roof garden' }] });

    expect(screen.getByText('Roof garden')).toBeOnTheScreen();
  });

  it('credits OpenStreetMap on an imported listing', async () => {
    await openDetail({ openStreetMapId: 'node/1' });

    expect(screen.getByText(/© OpenStreetMap contributors/)).toBeOnTheScreen();
  });

  it('steps through the gallery in the viewer', async () => {
    const gallery = ['Courtyard', 'Main hall'].map(caption => ({
      id: caption,
      imageId: caption,
      caption,
    }));
    await openDetail({ gallery });

    await pressUniqueControl('button', 'Courtyard');
    await pressUniqueControl('button', 'Next');

    expect(screen.getByText('Photo 2 of 2')).toBeOnTheScreen();
  });

  it.each([
    [
      'Play the latest videos',
      'https://www.youtube-nocookie.com/embed/videoseries?list=UUabc&autoplay=1&playsinline=1',
    ],
    ['Play live audio', 'https://noor.mixlr.com/embed'],
  ])('loads the player only after "%s"', async (buttonName, expectedUrl) => {
    await openDetail({ youtubeChannelId: 'UCabc', mixlrUsername: 'noor' });
    await pressUniqueControl('tab', 'Media');
    expect(screen.queryByTestId(expectedUrl)).toBeNull();

    await pressUniqueControl('button', buttonName);

    expect(screen.getByTestId(expectedUrl)).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('follows the mosque', async () => {
    const { server } = await openDetail();

    await pressUniqueControl('button', 'Follow');

    await screen.findByText('You’re following Masjid an-Noor');
    expect(server.listRequests('PUT', CURRENT_USER_PATHS.follow)).toHaveLength(1);
  });

  it('unfollows after confirmation', async () => {
    const { server } = await openDetail({}, { followedIds: [SEED_MOSQUE_ID] });

    await pressUniqueControl('button', 'Following');
    await pressUniqueControl('button', 'Unfollow');

    await screen.findByText('You no longer follow Masjid an-Noor');
    expect(server.listRequests('DELETE', CURRENT_USER_PATHS.follow)).toHaveLength(1);
  });

  it('sets the home mosque', async () => {
    const { server } = await openDetail();

    await pressUniqueControl('button', 'Set as home');

    await screen.findByText('Masjid an-Noor is now your home mosque');
    expect(server.listRequests('PUT', CURRENT_USER_PATHS.homeMosque)).toMatchObject([
      { body: { organizationId: SEED_MOSQUE_ID } },
    ]);
  });

  it('does not offer a school as the home mosque', async () => {
    await openDetail({ type: 'school' });

    expect(screen.queryByText('Set as home')).toBeNull();
  });

  it('opens sign-in when a guest presses Follow', async () => {
    await openDetail({}, { isGuest: true });

    await pressUniqueControl('button', 'Follow');

    expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  });

  it('offers to claim an unclaimed listing', async () => {
    await openDetail({ isClaimed: false });

    expect(screen.getByRole('link', { name: /Claim this listing/ })).toBeOnTheScreen();
  });

  it('shares the public page', async () => {
    const { services } = await openDetail();
    const shareText = jest.spyOn(services.sharing, 'shareText');

    await pressUniqueControl('button', 'Share');

    await waitFor(() =>
      expect(shareText).toHaveBeenCalledWith({
        text: 'Masjid an-Noor',
        url: 'https://riwaq.test/m/masjid-an-noor',
      }),
    );
  });
});
