import { formatArabic, MESSAGE_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../dev/seed/seedIds';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import { addInboxRoutes, buildInboxMessage } from '../../../dev/standIn/messageFixtures';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

async function openInbox(messages, user = buildUser()) {
  const app = createTestApp({ user });
  addInboxRoutes(app.server, messages);
  await app.openPath('/messages');
  await screen.findByText(messages[0]?.subject ?? 'No messages yet');
  return app;
}

function firePush(app, { id, subject, body, linkPath }, { wasOpened = false } = {}) {
  return act(async () =>
    app.services.pushGateway.firePush({
      title: subject,
      body,
      data: { messageId: id, linkPath },
      wasOpened,
    }),
  );
}

describe('the inbox', () => {
  it('shows the unread count on its tab', async () => {
    await openInbox([buildInboxMessage(), buildInboxMessage({ subject: 'Food bank' })]);

    expect(await screen.findByText('2')).toBeOnTheScreen();
  });

  it('counts a message that a filter lists before the next poll', async () => {
    const messages = [buildInboxMessage()];
    await openInbox(messages);
    await screen.findByText('1');
    messages.unshift(
      buildInboxMessage({ subject: 'Food bank', sentAt: '2027-01-07T13:08:00.000Z' }),
    );

    fireEvent.press(screen.getByText('Unread'));

    expect(await screen.findByText('2')).toBeOnTheScreen();
  });

  it('asks an unverified user to verify', async () => {
    await openInbox([], buildUser({ isEmailVerified: false }));

    expect(screen.getByText(/member@riwaq.test/)).toBeOnTheScreen();
  });

  it('hides read messages under the Unread filter', async () => {
    await openInbox([buildInboxMessage({ isRead: true })]);

    fireEvent.press(screen.getByRole('checkbox', { name: 'Unread' }));

    expect(await screen.findByText('No messages match')).toBeOnTheScreen();
  });

  it('hides messages outside the chosen dates', async () => {
    await openInbox([
      buildInboxMessage(),
      buildInboxMessage({ subject: 'Food bank', sentAt: '2026-12-01T12:00:00.000Z' }),
    ]);

    fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    fireEvent.press(screen.getByRole('radio', { name: 'Last 7 days' }));

    await waitFor(() => expect(screen.queryByText('Food bank')).toBeNull());
    expect(screen.getByText('Car park closed')).toBeOnTheScreen();
  });

  it('searches the stored messages while offline', async () => {
    const app = await openInbox([buildInboxMessage(), buildInboxMessage({ subject: 'Food bank' })]);
    act(() => app.services.connectivity.setConnected(false));

    fireEvent.press(screen.getByRole('button', { name: 'Search' }));
    fireEvent.changeText(screen.getByLabelText('Search messages'), 'food');

    await waitFor(() => expect(screen.queryByText('Car park closed')).toBeNull());
    expect(screen.getByText('Food bank')).toBeOnTheScreen();
  });

  it('lists a message that arrived while another was being marked as read', async () => {
    const messages = [buildInboxMessage()];
    await openInbox(messages);
    messages.unshift(buildInboxMessage({ subject: 'Food bank' }));

    fireEvent.press(screen.getByText('Car park closed'));
    fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByText('Food bank')).toBeOnTheScreen();
  });

  it('marks all as read up to the newest message', async () => {
    const app = await openInbox([buildInboxMessage()]);

    fireEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

    await screen.findByText('You’re all caught up');
    expect(app.server.listRequests('PUT', MESSAGE_PATHS.inboxRead)).toMatchObject([
      { body: { sentUntil: '2027-01-07T11:00:00.000Z' } },
    ]);
  });
});

describe('a message', () => {
  it('is marked as read when it is opened', async () => {
    const message = buildInboxMessage();
    await openInbox([message]);

    fireEvent.press(screen.getByText('Car park closed'));

    await waitFor(() => expect(message.isRead).toBe(true));
  });

  it('can be marked as unread', async () => {
    await openInbox([buildInboxMessage({ isRead: true })]);
    fireEvent.press(screen.getByText('Car park closed'));

    fireEvent.press(await screen.findByRole('button', { name: 'Mark as unread' }));

    expect(await screen.findByLabelText(/^Unread, Car park closed/)).toBeOnTheScreen();
  });

  it('links to its subject', async () => {
    await openInbox([buildInboxMessage({ linkPath: '/unsent-changes' })]);
    fireEvent.press(screen.getByText('Car park closed'));

    fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  it('links a web address without the full stop after it', async () => {
    await openInbox([buildInboxMessage({ body: 'See https://example.org/map.' })]);

    fireEvent.press(screen.getByText('Car park closed'));

    expect(await screen.findByRole('link', { name: 'https://example.org/map' })).toBeOnTheScreen();
  });

  it('links a web address without the direction mark after it', async () => {
    await openInbox([buildInboxMessage({ body: formatArabic`انظر ${'https://example.org/map'}` })]);

    fireEvent.press(screen.getByText('Car park closed'));

    expect(await screen.findByRole('link', { name: /example/ })).toHaveTextContent(/\/map$/);
  });

  it('is readable after an offline restart', async () => {
    const message = buildInboxMessage({ isRead: true });
    const app = await openInbox([message]);
    screen.unmount();
    app.services.connectivity.setConnected(false);

    await app.openPath(`/messages/${message.id}`);

    expect(await screen.findByText('Please use Mill Road.')).toBeOnTheScreen();
  });
});

describe('push', () => {
  it("registers the device's token", async () => {
    const app = await openInbox([]);

    expect(app.server.listRequests('PUT', MESSAGE_PATHS.pushToken)).toMatchObject([
      { body: { token: 'test-device-token' } },
    ]);
  });

  it('shows a banner that opens the subject', async () => {
    const message = buildInboxMessage({ linkPath: '/unsent-changes' });
    await firePush(await openInbox([message]), message);

    fireEvent.press(screen.getByRole('button', { name: /Car park closed/ }));

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  it('opens the message of a tapped system notification that has no link', async () => {
    const message = buildInboxMessage();

    await firePush(await openInbox([message]), message, { wasOpened: true });

    expect(await screen.findByRole('heading', { name: 'Car park closed' })).toBeOnTheScreen();
  });
});

describe('notification settings', () => {
  function createSettingsApp({ isPushAvailable = true } = {}) {
    const app = createTestApp();
    const items = [
      {
        organizationId: SEED_MOSQUE_ID,
        organizationName: 'Masjid an-Noor',
        organizationType: 'mosque',
        mutedChannels: [],
      },
    ];
    app.server.addRoute('GET', MESSAGE_PATHS.preferences, () => ({ items, isPushAvailable }));
    app.server.addRoute('PUT', MESSAGE_PATHS.preference, () => undefined);
    return app;
  }

  it("turns off an organization's email", async () => {
    const app = createSettingsApp();
    await app.openPath('/notification-settings');

    fireEvent(await screen.findByLabelText('Email'), 'valueChange', false);

    await waitFor(() =>
      expect(app.server.listRequests('PUT', MESSAGE_PATHS.preference)).toMatchObject([
        {
          params: { organizationId: SEED_MOSQUE_ID, channel: 'email' },
          body: { isEnabled: false },
        },
      ]),
    );
  });

  it('says that email still arrives when notifications are refused', async () => {
    const app = createSettingsApp();
    app.services.reminderScheduler.permission = 'denied';

    await app.openPath('/notification-settings');

    expect(
      await screen.findByText('Notifications are off on this device. Email still arrives.'),
    ).toBeOnTheScreen();
  });

  it('says that email still arrives when there is no push provider', async () => {
    await createSettingsApp({ isPushAvailable: false }).openPath('/notification-settings');

    expect(
      await screen.findByText('Push notifications aren’t available here. Email still arrives.'),
    ).toBeOnTheScreen();
  });
});
