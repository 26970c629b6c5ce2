import { OPERATOR_PATHS } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import {
  addEmptyPortalRoutes,
  buildListingRequest,
  buildOrganizationListing,
} from '../../../dev/standIn/portalFixtures';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

async function openAsOperator(path) {
  const { server, openPath } = createTestApp({ user: buildUser({ isOperator: true }) });
  addEmptyPortalRoutes(server);
  server.addRoute('GET', OPERATOR_PATHS.requests, () => ({
    items: [buildListingRequest()],
    nextCursor: null,
  }));
  server.addRoute('GET', OPERATOR_PATHS.listings, () => ({
    items: [buildOrganizationListing()],
    nextCursor: null,
  }));
  server.addRoute('GET', OPERATOR_PATHS.requestCounts, () => ({
    registration: 1,
    claim: 0,
    report: 3,
  }));
  server.addRoute('PUT', OPERATOR_PATHS.decision, () => undefined);
  server.addRoute('PUT', OPERATOR_PATHS.listingStatus, () => undefined);
  await openPath(path);
  return server;
}

it('is not allowed for other users', async () => {
  await createTestApp().openPath('/operator');

  expect(await screen.findByText('Not allowed for your role')).toBeOnTheScreen();
});

it('counts the reported posts in the Portal tab', async () => {
  await openAsOperator('/portal');

  expect(await screen.findByText('3 waiting')).toBeOnTheScreen();
});

it('approves a registration after confirmation', async () => {
  const server = await openAsOperator('/operator');
  fireEvent.press(await screen.findByText('Masjid an-Noor'));

  fireEvent.press(await screen.findByText('Approve'));
  fireEvent.press(await screen.findByText('List it'));

  await screen.findByText('Request for Masjid an-Noor approved');
  expect(server.listRequests('PUT', OPERATOR_PATHS.decision)[0].body).toEqual({
    status: 'approved',
  });
});

it('rejects a registration with a reason', async () => {
  const server = await openAsOperator('/operator');
  fireEvent.press(await screen.findByText('Masjid an-Noor'));

  fireEvent.press(await screen.findByText('Reject'));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'A duplicate.');
  fireEvent.press(screen.getByText('Reject and email'));

  await screen.findByText('Request for Masjid an-Noor rejected');
  expect(server.listRequests('PUT', OPERATOR_PATHS.decision)[0].body).toEqual({
    status: 'rejected',
    reason: 'A duplicate.',
  });
});

it('unlists an organization with a reason', async () => {
  const server = await openAsOperator('/operator?view=listings');

  fireEvent.press(await screen.findByLabelText('Unlist Masjid an-Noor'));
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'It has closed.');
  fireEvent.press(screen.getByText('Unlist it'));

  await screen.findByText('Masjid an-Noor is now hidden');
  expect(server.listRequests('PUT', OPERATOR_PATHS.listingStatus)[0].body).toEqual({
    listingStatus: 'unlisted',
    reason: 'It has closed.',
  });
});
