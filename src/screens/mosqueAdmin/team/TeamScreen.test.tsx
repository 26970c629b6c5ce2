import { TEAM_PATHS } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { SEED_SCHOOL_ID } from '../../../../dev/seed/seedIds';
import { buildMembership, buildUser } from '../../../../dev/standIn/accountFixtures';
import { addEmptyPortalRoutes, buildInvitation } from '../../../../dev/standIn/portalFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';

async function openTeam(view, invitations = []) {
  const user = buildUser({ memberships: [buildMembership('school_admin')] });
  const member = { userId: user.id, name: user.name, email: user.email, role: 'school_admin' };
  const { server, openPath } = createTestApp({ user });
  addEmptyPortalRoutes(server);
  server.addRoute('GET', TEAM_PATHS.members, () => ({ items: [member], nextCursor: null }));
  server.addRoute('GET', TEAM_PATHS.invitations, () => ({ items: invitations, nextCursor: null }));
  server.addRoute('PUT', TEAM_PATHS.invitation, ({ body }) => buildInvitation(body));
  server.addRoute('PUT', TEAM_PATHS.confirmation, () => undefined);
  await openPath(`/portal/${SEED_SCHOOL_ID}/team?view=${view}`);
  return server;
}

const REDEEMED_INVITATION = buildInvitation({
  role: 'parent',
  status: 'redeemed',
  redeemer: { name: 'Huda Mansour', email: 'huda@example.org' },
  studentNames: ['Aisha Mansour'],
});

it('emails an invitation for the chosen role', async () => {
  const server = await openTeam('invitations');
  fireEvent.press(await screen.findByText('Invite someone'));
  fireEvent.changeText(await screen.findByLabelText('Email'), 'Idris@Example.org');
  fireEvent.press(screen.getByRole('radio', { name: 'School admin' }));

  fireEvent.press(screen.getByText('Send invitation'));

  await screen.findByText('Invitation sent to idris@example.org');
  expect(server.listRequests('PUT', TEAM_PATHS.invitation)[0].body).toEqual({
    role: 'school_admin',
    email: 'idris@example.org',
  });
});

it('shows a new shareable code', async () => {
  await openTeam('invitations');
  fireEvent.press(await screen.findByText('Invite someone'));
  fireEvent.press(await screen.findByText('With a code'));

  fireEvent.press(await screen.findByText('Create code'));

  expect(await screen.findByText('ABCDE-23456')).toBeOnTheScreen();
});

it('names the linked children before a parent is confirmed', async () => {
  await openTeam('invitations', [REDEEMED_INVITATION]);

  fireEvent.press(await screen.findByLabelText('Confirm Huda Mansour'));

  expect(await screen.findByText(/will see the records of Aisha Mansour/)).toBeOnTheScreen();
});

it('confirms the user who redeemed a code', async () => {
  await openTeam('invitations', [REDEEMED_INVITATION]);

  fireEvent.press(await screen.findByLabelText('Confirm Huda Mansour'));
  fireEvent.press(await screen.findByText('Give access'));

  expect(await screen.findByText('Huda Mansour has joined')).toBeOnTheScreen();
});

it('labels an expired invitation', async () => {
  await openTeam('invitations', [buildInvitation({ expiresAt: '2027-01-06T00:00:00Z' })]);

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});

it('tells the last admin why they cannot leave', async () => {
  const server = await openTeam('members');
  server.addRoute('DELETE', TEAM_PATHS.memberRole, () => {
    throw new StandInError(409, 'LAST_ADMIN_CANNOT_LEAVE');
  });
  fireEvent.press(await screen.findByLabelText('Leave Noor Academy'));

  fireEvent.press(await screen.findByText('Leave this role'));

  expect(await screen.findByText(/You’re the only admin/)).toBeOnTheScreen();
});
