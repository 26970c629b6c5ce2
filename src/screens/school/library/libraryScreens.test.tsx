import { LIBRARY_PATHS } from '@riwaq/core';
import { act, screen } from '@testing-library/react-native';
import { addLibraryRoutes, LIBRARY_ITEM_FIXTURE } from '../../../../dev/standIn/libraryFixtures';
import { STUDENT_FIXTURES } from '../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../dev/testing/app/createSchoolTestApp';
import {
  fillField,
  pressControl,
  waitForRequestBody,
} from '../../../../dev/testing/app/formActions';

const ITEM_PAGE = `library/books/${LIBRARY_ITEM_FIXTURE.id}`;

async function openPage(page, { role = 'school_admin', item = {} } = {}) {
  const app = createSchoolTestApp(role);
  addLibraryRoutes(app.server, { ...LIBRARY_ITEM_FIXTURE, ...item });
  await app.openPath(`${SCHOOL_PORTAL_PATH}/${page}`);
  return app;
}

async function lendToBilal() {
  await pressControl('Lend a copy');
  await pressControl('Student: Choose');
  await pressControl(/Bilal Osman/, 'radio');
  await pressControl('Lend');
}

describe('the catalogue', () => {
  it('shows how many copies are in', async () => {
    await openPage('library');

    expect(await screen.findByText('1 of 2 in')).toBeOnTheScreen();
  });

  it('adds a book with its first copies', async () => {
    const { server } = await openPage('library');

    await pressControl('Add a book');
    await fillField('Title', 'Forty Hadith');
    await fillField('Copies', '3');
    await fillField('Total cost (optional)', '14.97');
    await pressControl('Save');

    expect(await waitForRequestBody(server, 'PUT', LIBRARY_PATHS.item)).toMatchObject({
      title: 'Forty Hadith',
      acquisition: { copyCount: 3, cost: 1497 },
    });
  });

  it('corrects an acquisition', async () => {
    const { server } = await openPage('library?tab=acquisitions');

    await pressControl(/The Sealed Nectar/);
    await fillField('Copies', '4');
    await pressControl('Save');

    expect(await waitForRequestBody(server, 'PUT', LIBRARY_PATHS.acquisition)).toMatchObject({
      copyCount: 4,
      cost: 2598,
    });
  });

  it('adds a location', async () => {
    const { server } = await openPage('library/shelves');

    await pressControl('Add a location');
    await fillField('Name', 'Reading corner');
    await pressControl('Save');

    expect(await waitForRequestBody(server, 'PUT', LIBRARY_PATHS.label)).toEqual({
      name: 'Reading corner',
    });
  });
});

describe('lending', () => {
  it('defaults to two weeks', async () => {
    const { server } = await openPage(ITEM_PAGE);

    await lendToBilal();

    expect(await waitForRequestBody(server, 'PUT', LIBRARY_PATHS.loan)).toMatchObject({
      studentId: STUDENT_FIXTURES.bilal.id,
      dueDate: '2027-01-21',
    });
  });

  it('is unavailable when every copy is out', async () => {
    await openPage(ITEM_PAGE, { item: { availableCount: 0 } });

    expect(await screen.findByRole('button', { name: 'No copy to lend' })).toBeDisabled();
  });

  it('says when someone else took the last copy', async () => {
    const { server } = await openPage(ITEM_PAGE);
    server.addRoute('PUT', LIBRARY_PATHS.loan, () => {
      throw new StandInError(409, 'NOT_ENOUGH_COPIES', { title: 'The Sealed Nectar' });
    });

    await lendToBilal();

    expect(await screen.findByText(/aren’t enough copies of The Sealed Nectar/)).toBeOnTheScreen();
  });

  it('shows as waiting while offline', async () => {
    const { services } = await openPage(ITEM_PAGE);
    await screen.findByText('1 of 2 on the shelf');
    act(() => services.connectivity.setConnected(false));

    await lendToBilal();

    await screen.findByText(/Kept on this device/);
    expect(screen.getByText(/1 loan is waiting to be sent/)).toBeOnTheScreen();
  });
});

describe('an overdue loan', () => {
  it('is returned with one press', async () => {
    const { server } = await openPage('library?tab=overdue');

    await pressControl('Return The Sealed Nectar from Aisha Mansour');

    expect(await waitForRequestBody(server, 'PUT', LIBRARY_PATHS.outcome)).toEqual({
      outcome: 'returned',
    });
  });

  it('is renewed for two weeks from today', async () => {
    const { server } = await openPage('library?tab=overdue');

    await pressControl('Aisha Mansour');
    await pressControl('Renew');

    expect(await waitForRequestBody(server, 'PUT', LIBRARY_PATHS.renewal)).toEqual({
      dueDate: '2027-01-21',
    });
  });

  it.each(['parent', 'student'])('is shown to the %s', async role => {
    await openPage('loans', { role });

    expect(await screen.findByText('3 days overdue')).toBeOnTheScreen();
  });

  it('is not shown under a sibling', async () => {
    await openPage('loans', { role: 'parent' });

    await pressControl('Yusuf', 'radio');

    expect(await screen.findByText('No books on loan')).toBeOnTheScreen();
  });
});
