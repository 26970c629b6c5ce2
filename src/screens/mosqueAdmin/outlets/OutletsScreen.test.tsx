import { OUTLET_PATHS } from '@riwaq/core';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import {
  buildMembership,
  buildOrganization,
  buildUser,
} from '../../../../dev/standIn/accountFixtures';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';

async function openOutlets(overrides = {}) {
  const organization = buildOrganization({ name: 'Masjid an-Noor', slug: 'an-noor', ...overrides });
  const memberships = [buildMembership('mosque_admin', { organizationId: organization.id })];
  const app = createTestApp({ user: buildUser({ memberships }), organizations: [organization] });
  await app.openPath(`/portal/${organization.id}/screen-and-website`);
  return app;
}

it('copies the display link with the chosen language', async () => {
  const app = await openOutlets();
  const copyText = jest.spyOn(app.services.sharing, 'copyText');
  fireEvent.press(await screen.findByRole('tab', { name: 'العربية' }));

  fireEvent.press(within(screen.getByLabelText('Hall display')).getByText('Copy link'));

  await screen.findByText('Copied');
  expect(copyText).toHaveBeenCalledWith('https://riwaq.test/m/an-noor/display?language=ar');
});

it('shares the poster as a PDF file', async () => {
  const app = await openOutlets();
  const shareFile = jest.spyOn(app.services.sharing, 'shareFile');
  app.server.addRoute('GET', OUTLET_PATHS.posterPdf, () => '%PDF');

  fireEvent.press(await screen.findByRole('button', { name: 'QR poster' }));

  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'Masjid an-Noor QR poster.pdf' }),
    ),
  );
});

it('offers a school no timetable outlets', async () => {
  await openOutlets({ type: 'school' });

  await screen.findByText('Public page');

  expect(screen.queryByText('Hall display')).toBeNull();
});

it('explains that a pending mosque has no links yet', async () => {
  await openOutlets({ listingStatus: 'pending' });

  expect(await screen.findByText('Ready once you’re approved')).toBeOnTheScreen();
});
