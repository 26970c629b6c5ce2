import { EVENT_PATHS, eventSchema } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildMembership, buildUser } from '../../../../dev/standIn/accountFixtures';
import { buildEvent, buildLastPage } from '../../../../dev/standIn/communityFixtures';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';

async function openPortalPage(pathSuffix, event = buildEvent({ isWeekly: true })) {
  const app = createTestApp({
    user: buildUser({ memberships: [buildMembership('mosque_admin')] }),
  });
  app.server.addRoute('GET', EVENT_PATHS.managedList, () => buildLastPage(event));
  app.server.addRoute('GET', EVENT_PATHS.detail, () => event);
  app.server.addRoute('PUT', EVENT_PATHS.managedEvent, ({ body }) => void eventSchema.parse(body));
  app.server.addRoute('PUT', EVENT_PATHS.cancellation, () => undefined);
  await app.openPath(`/portal/${event.organizationId}/events${pathSuffix}`);
  return app.server;
}

async function fillFields(valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(await screen.findByLabelText(label), value);
  }
}

it('explains an end time that is not after the start', async () => {
  await openPortalPage('/new');
  await fillFields({
    Title: 'Qiyam',
    Date: '2027-01-08',
    'Starts at': '23:00',
    'Ends at': '01:00',
  });

  fireEvent.press(screen.getByText('Publish event'));

  expect(
    await screen.findByText('Choose a later time, or a later day to end on.'),
  ).toBeOnTheScreen();
});

it('drops the end date when the event no longer ends on a later day', async () => {
  const event = buildEvent({ startsAt: '2027-01-08T19:00:00Z', endsAt: '2027-01-09T21:00:00Z' });
  const server = await openPortalPage(`/${event.id}/edit`, event);

  fireEvent(await screen.findByLabelText('Ends on a later day'), 'valueChange', false);
  fireEvent.press(screen.getByText('Save changes'));

  await screen.findByText('Event updated');
  expect(server.listRequests('PUT', EVENT_PATHS.managedEvent)[0].body.endDate).toBeNull();
});

it('edits the rest of a series', async () => {
  const server = await openPortalPage(`/${buildEvent().id}/edit`);
  await fillFields({ 'Starts at': '19:30' });

  fireEvent.press(screen.getByText('This and later dates'));
  fireEvent.press(screen.getByText('Save changes'));

  await screen.findByText('Event updated');
  expect(server.listRequests('PUT', EVENT_PATHS.managedEvent)).toMatchObject([
    { body: { startDate: '2027-01-07', startTime: '19:30', scope: 'following' } },
  ]);
});

it('publishes the copy of a cancelled event under a new id', async () => {
  const event = buildEvent({ isCancelled: true });
  const server = await openPortalPage(`/${event.id}/edit`, event);
  await fillFields({ Date: '2027-01-14' });

  fireEvent.press(screen.getByText('Publish event'));

  await screen.findByText('Event published');
  expect(server.listRequests('PUT', EVENT_PATHS.managedEvent)[0].params.eventId).not.toBe(event.id);
});

it('cancels one occurrence after a confirmation', async () => {
  const server = await openPortalPage('');
  fireEvent.press(await screen.findByText('Tafsir circle'));
  fireEvent.press(await screen.findByText('Cancel this date only'));
  await screen.findByText('Cancel Tafsir circle?');

  fireEvent.press(screen.getAllByText('Cancel this date only').at(-1));

  await screen.findByText('Event cancelled');
  expect(server.listRequests('PUT', EVENT_PATHS.cancellation)).toMatchObject([
    { body: { scope: 'occurrence' } },
  ]);
});
