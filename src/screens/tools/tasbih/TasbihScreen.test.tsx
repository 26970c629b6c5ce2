import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildUser } from '../../../../dev/standIn/accountFixtures';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';
import { pressControl } from '../../../../dev/testing/app/formActions';

async function openTasbih(appOptions = { isGuest: true }) {
  const app = createTestApp(appOptions);
  await app.openPath('/tasbih');
  await screen.findByText('Tap anywhere to count');
  return app;
}

/** Delivers every tap before the next render. */
function tapPad(tapCount) {
  const pad = screen.getByLabelText(/^Count /);
  act(() => {
    for (let tapIndex = 0; tapIndex < tapCount; tapIndex += 1) {
      fireEvent.press(pad);
    }
  });
}

async function addDhikr(label) {
  await pressControl('Add your own dhikr');
  fireEvent.changeText(screen.getByLabelText('Dhikr'), label);
  await pressControl('Save');
}

describe('counting', () => {
  it('counts every tap between two renders', async () => {
    await openTasbih();

    tapPad(40);

    expect(screen.getByLabelText('Count SubhanAllah, now 40')).toBeOnTheScreen();
  });

  it('keeps the count after a restart', async () => {
    const app = await openTasbih();
    tapPad(21);
    await waitFor(async () =>
      expect(await app.services.storage.getItem('state.tasbih')).toContain('"count":21'),
    );

    screen.unmount();
    await app.openPath('/tasbih');

    expect(await screen.findByLabelText('Count SubhanAllah, now 21')).toBeOnTheScreen();
  });

  it('plays the success haptic only on reaching the target', async () => {
    const app = await openTasbih();
    tapPad(31);
    const playFeedback = jest.spyOn(app.services.haptics, 'playFeedback');

    tapPad(3);

    expect(playFeedback.mock.calls).toEqual([['tick'], ['success'], ['tick']]);
  });

  it('offers the next after-prayer dhikr at the target', async () => {
    await openTasbih();
    tapPad(33);

    await pressControl('Next: Alhamdulillah');

    expect(screen.getByText('After prayer · 2 of 3')).toBeOnTheScreen();
  });

  it('undoes one tap', async () => {
    await openTasbih();
    tapPad(3);

    await pressControl('Undo');

    expect(screen.getByLabelText('Count SubhanAllah, now 2')).toBeOnTheScreen();
  });

  it.each([
    ['Reset count', 0],
    ['Cancel', 3],
  ])('after answering the reset question with "%s" has count %i', async (answer, expectedCount) => {
    await openTasbih();
    tapPad(3);

    await pressControl('Reset');
    await pressControl(answer);

    expect(
      await screen.findByLabelText(`Count SubhanAllah, now ${expectedCount}`),
    ).toBeOnTheScreen();
  });
});

describe('labels and targets', () => {
  it('selects a new custom dhikr', async () => {
    await openTasbih();

    await addDhikr('Ya Latif');

    expect(await screen.findByLabelText('Count Ya Latif, now 0')).toBeOnTheScreen();
  });

  it('deletes a custom dhikr', async () => {
    await openTasbih();
    await addDhikr('Ya Latif');

    await pressControl('Edit');
    await pressControl('Delete');
    await pressControl('Delete dhikr');

    await waitFor(() => expect(screen.queryAllByText('Ya Latif').length).toBe(0));
  });

  it.each([
    ['7', 'of 7'],
    ['0', 'Enter 1 or more.'],
  ])('after saving the target %s shows "%s"', async (target, expectedText) => {
    await openTasbih();

    await pressControl('Target');
    fireEvent.changeText(screen.getByLabelText('Target'), target);
    await pressControl('Save');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('history', () => {
  it('charts today’s count for a supporter', async () => {
    await openTasbih({ user: buildUser({ premiumUntil: '2027-02-01T00:00:00Z' }) });
    tapPad(12);

    fireEvent.press(screen.getByRole('link', { name: 'History' }));

    expect(await screen.findByLabelText('7 January: 12')).toBeOnTheScreen();
  });

  it('shows the explanation once premiumUntil has passed', async () => {
    await openTasbih({ user: buildUser({ premiumUntil: '2027-01-01T00:00:00Z' }) });

    fireEvent.press(screen.getByRole('link', { name: 'History' }));

    expect(await screen.findByText('History is for supporters')).toBeOnTheScreen();
  });
});
