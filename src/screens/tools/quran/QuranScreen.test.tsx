import { BASMALA } from '@riwaq/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestApp } from '../../../../dev/testing/app/createTestApp';

async function openAsGuest(path) {
  const app = createTestApp({ isGuest: true });
  await app.openPath(path);
  return app;
}

async function searchQuran(query) {
  await openAsGuest('/quran');
  fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

async function restartAfterSaving(app, expectedJson, path) {
  await waitFor(async () =>
    expect(await app.services.storage.getItem('state.quran')).toContain(expectedJson),
  );
  screen.unmount();
  await app.openPath(path);
}

describe('lists and search', () => {
  it('opens a surah without a network', async () => {
    const app = createTestApp({ isGuest: true });
    app.services.connectivity.setConnected(false);
    await app.openPath('/quran');

    fireEvent.press(await screen.findByText('Al-Fatihah'));

    expect(await screen.findByLabelText('Ayah 1')).toBeOnTheScreen();
  });

  it('opens a juz at its first ayah', async () => {
    await openAsGuest('/quran');

    fireEvent.press(await screen.findByRole('tab', { name: 'Juz' }));
    fireEvent.press(await screen.findByText('Juz 2'));

    expect(await screen.findByLabelText('Ayah 142')).toBeOnTheScreen();
  });

  it.each([
    ['yaseen', 'Ya-Sin'],
    ['112', 'Al-Ikhlas'],
    ['2:255', 'Al-Baqarah 2:255'],
    ['الله الصمد', 'Al-Ikhlas 112:2'],
  ])('finds %s', async (query, expectedTitle) => {
    await searchQuran(query);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  it('states the ayah count for a reference past the end of a surah', async () => {
    await searchQuran('2:300');

    expect(
      screen.getByText('The ayahs of Al-Baqarah are numbered from 1 to 286.'),
    ).toBeOnTheScreen();
  });
});

describe('reader', () => {
  it.each([
    [2, 1],
    [9, 0],
  ])('gives surah %i a basmala heading count of %i', async (surah, expectedCount) => {
    await openAsGuest(`/quran/${surah}`);

    await screen.findByLabelText('Ayah 1');

    expect(screen.queryAllByText(BASMALA)).toHaveLength(expectedCount);
  });

  it('explains a link to a surah that does not exist', async () => {
    await openAsGuest('/quran/115');

    expect(await screen.findByText('There’s no such ayah')).toBeOnTheScreen();
  });

  it('groups ayahs by page in the continuous view', async () => {
    await openAsGuest('/quran/93');
    await screen.findByLabelText('Ayah 1');

    fireEvent.press(screen.getByRole('tab', { name: 'Continuous' }));

    expect(await screen.findByLabelText('Page 596')).toBeOnTheScreen();
  });

  it('enlarges the text', async () => {
    await openAsGuest('/quran/93');

    fireEvent.press(await screen.findByLabelText('Text size and view'));
    fireEvent.press(screen.getByLabelText('Larger text'));
    fireEvent.press(screen.getByLabelText('Close'));

    expect(await screen.findByText(BASMALA)).toHaveStyle({ fontSize: 30 });
  });

  it('shares an ayah with its reference', async () => {
    const app = await openAsGuest('/quran/1');
    const shareText = jest.spyOn(app.services.sharing, 'shareText');

    fireEvent.press(await screen.findByText(BASMALA, { exact: false }));
    fireEvent.press(screen.getByText('Share ayah'));

    await waitFor(() =>
      expect(shareText).toHaveBeenCalledWith({ text: `${BASMALA}\n\nAl-Fatihah 1:1` }),
    );
  });

  it('lists a bookmark after a restart', async () => {
    const app = await openAsGuest('/quran/93');
    fireEvent.press(await screen.findByLabelText('Bookmark 93:2'));

    await restartAfterSaving(app, '[{"surah":93,"ayah":2}]', '/quran');
    fireEvent.press(await screen.findByRole('tab', { name: 'Bookmarks' }));

    expect(await screen.findByText('Ad-Duhaa 93:2')).toBeOnTheScreen();
  });

  it('offers the last read surah in Tools after a restart', async () => {
    const app = await openAsGuest('/quran/18');

    await restartAfterSaving(app, '"lastRead":{"surah":18', '/tools');

    expect(await screen.findByText('Ayah 1 of 110')).toBeOnTheScreen();
  });
});
