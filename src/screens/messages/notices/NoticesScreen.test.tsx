import { MESSAGE_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SEED_MOSQUE_ID } from '../../../../dev/seed/seedIds';
import { buildMembership, buildUser } from '../../../../dev/standIn/accountFixtures';
import { addNoticeRoutes, buildSentNotice } from '../../../../dev/standIn/messageFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';
import { pressControl } from '../../../../dev/testing/app/formActions';

const NOTICES_PATH = `/portal/${SEED_MOSQUE_ID}/notices`;

async function openNotices({ sentNotices = [], listingStatus = 'listed' } = {}) {
  const app = createTestApp({
    user: buildUser({ memberships: [buildMembership('mosque_admin', { listingStatus })] }),
  });
  addNoticeRoutes(app.server, sentNotices);
  await app.openPath(NOTICES_PATH);
  await screen.findByText('64 people');
  return app;
}

async function previewNotice() {
  fireEvent.changeText(screen.getByLabelText('Subject'), 'Eid prayer');
  fireEvent.changeText(screen.getByLabelText('Message'), 'At 8 and 9.');
  await pressControl('Preview');
  await screen.findByText('Ready to send?');
}

describe('composing', () => {
  it('shows an error beside each empty field', async () => {
    await openNotices();

    await pressControl('Preview');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  it('sends the notice by the chosen channels after confirmation', async () => {
    const app = await openNotices();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Push notification' }));
    await previewNotice();

    await pressControl('Send to 64 people');

    await screen.findByText('Your notice is on its way');
    expect(app.server.listRequests('PUT', MESSAGE_PATHS.notice)).toMatchObject([
      {
        body: {
          audience: 'followers',
          subject: 'Eid prayer',
          body: 'At 8 and 9.',
          channels: ['email'],
        },
      },
    ]);
  });

  it('cannot send while the listing is pending', async () => {
    await openNotices({ listingStatus: 'pending' });

    await previewNotice();

    expect(screen.getByRole('button', { name: 'Send to 64 people' })).toBeDisabled();
  });
});

describe('the draft', () => {
  it('survives a restart', async () => {
    const app = await openNotices();
    await previewNotice();
    screen.unmount();

    await app.openPath(NOTICES_PATH);

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Eid prayer');
  });

  it('survives a refusal', async () => {
    const app = await openNotices();
    app.server.addRoute('PUT', MESSAGE_PATHS.notice, () => {
      throw new StandInError(409, 'AUDIENCE_EMPTY');
    });
    await previewNotice();

    await pressControl('Send to 64 people');

    await screen.findByText('Nobody is in this audience yet. Your draft is kept.');
    expect(screen.getByLabelText('Subject')).toHaveDisplayValue('Eid prayer');
  });

  it('can be edited again while it waits to be sent', async () => {
    const app = await openNotices();
    act(() => app.services.connectivity.setConnected(false));
    await previewNotice();
    await pressControl('Send to 64 people');

    await pressControl('Stop and edit');

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Eid prayer');
  });

  it('is emptied once it has been sent after reconnecting', async () => {
    const app = await openNotices();
    act(() => app.services.connectivity.setConnected(false));
    await previewNotice();
    await pressControl('Send to 64 people');
    await screen.findByText(/Waiting to send/);

    act(() => app.services.connectivity.setConnected(true));

    await waitFor(() => expect(screen.getByLabelText('Subject')).toHaveDisplayValue(''));
  });

  it('can be discarded', async () => {
    await openNotices();
    fireEvent.changeText(screen.getByLabelText('Subject'), 'Eid prayer');

    await pressControl('Discard');
    await pressControl('Discard draft');

    await waitFor(() => expect(screen.getByLabelText('Subject')).toHaveDisplayValue(''));
  });
});

describe('the sent list', () => {
  it('shows the read, emailed and failed counts', async () => {
    await openNotices({ sentNotices: [buildSentNotice()] });

    fireEvent.press(screen.getByRole('tab', { name: 'Sent' }));

    expect(await screen.findByText('40 of 64 read')).toBeOnTheScreen();
    expect(screen.getByText('61 emailed')).toBeOnTheScreen();
    expect(screen.getByText('2 failed')).toBeOnTheScreen();
  });

  it('withdraws a notice after confirmation', async () => {
    await openNotices({ sentNotices: [buildSentNotice()] });
    fireEvent.press(screen.getByRole('tab', { name: 'Sent' }));

    await pressControl(/Car park closed/);
    await pressControl('Withdraw notice');
    await pressControl('Withdraw');

    expect(await screen.findByText('Nothing sent yet')).toBeOnTheScreen();
  });
});
