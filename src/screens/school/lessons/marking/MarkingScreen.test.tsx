import { ASSIGNMENT_PATHS } from '@riwaq/core';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addLessonRoutes, ASSIGNMENT_FIXTURE } from '../../../../../dev/standIn/lessonFixtures';
import { STUDENT_FIXTURES } from '../../../../../dev/standIn/schoolFixtures';
import { StandInError } from '../../../../../dev/standIn/standInServer';
import {
  createSchoolTestApp,
  SCHOOL_PORTAL_PATH,
} from '../../../../../dev/testing/app/createSchoolTestApp';

const ASSIGNMENTS_PATH = `${SCHOOL_PORTAL_PATH}/assignments`;
const MARKING_PATH = `${ASSIGNMENTS_PATH}/${ASSIGNMENT_FIXTURE.id}/marking`;

async function openMarking(query = '') {
  const app = createSchoolTestApp('teacher');
  addLessonRoutes(app.server);
  await app.openPath(MARKING_PATH + query);
  await screen.findByText('Save and next');
  return app;
}

function addMistakes(mistakeCount) {
  for (let index = 0; index < mistakeCount; index += 1) {
    fireEvent.press(screen.getByLabelText('Add a mistake'));
  }
}

async function waitForSavedResult({ server }) {
  await waitFor(() => expect(server.listRequests('PUT', ASSIGNMENT_PATHS.result)).toHaveLength(1));
  return server.listRequests('PUT', ASSIGNMENT_PATHS.result)[0];
}

it('starts with the first unmarked student, who has no score', async () => {
  await openMarking();

  expect(screen.getByText('Bilal Osman')).toBeOnTheScreen();
  expect(screen.getByText('Not heard yet')).toBeOnTheScreen();
  expect(screen.getByText('Save and next')).toBeDisabled();
});

it('lowers the score with each mistake', async () => {
  await openMarking();

  addMistakes(3);

  expect(screen.getByText('8.5')).toBeOnTheScreen();
});

it('gives full marks for "No mistakes"', async () => {
  await openMarking();

  fireEvent.press(screen.getByText('No mistakes'));

  expect(screen.getByText('10')).toBeOnTheScreen();
});

it('saves the mistakes, behaviour and note', async () => {
  const app = await openMarking();
  addMistakes(4);
  fireEvent.press(screen.getByText('Fair'));
  fireEvent.changeText(screen.getByLabelText('Note for parents (optional)'), 'Practise ayah 5.');

  fireEvent.press(screen.getByText('Save and next'));

  expect(await waitForSavedResult(app)).toMatchObject({
    params: { studentId: STUDENT_FIXTURES.bilal.id },
    body: { mistakeCount: 4, behaviour: 'fair', note: 'Practise ayah 5.', ownPassage: null },
  });
});

it('continues a student’s own passage', async () => {
  await openMarking();

  fireEvent.press(screen.getByText('Skip'));

  expect(screen.getByText(/^An-Naba.* 11–20$/)).toBeOnTheScreen();
});

it('saves a passage chosen for one student', async () => {
  const app = await openMarking();
  fireEvent.press(screen.getByLabelText('Change this student’s passage'));
  fireEvent.changeText(await screen.findByLabelText('To ayah'), '5');
  fireEvent.press(screen.getByText('Done'));
  await screen.findByText('Al-Mulk 1–5');
  addMistakes(1);

  fireEvent.press(screen.getByText('Save and next'));

  expect((await waitForSavedResult(app)).body.ownPassage).toEqual({
    surah: 67,
    ayahFrom: 1,
    ayahTo: 5,
  });
});

it('keeps the count of a skipped student', async () => {
  await openMarking();
  addMistakes(3);
  fireEvent.press(screen.getByText('Skip'));
  fireEvent.press(screen.getByText('Skip'));

  fireEvent.press(screen.getByText('Go back to Bilal Osman'));

  expect(screen.getByText('8.5')).toBeOnTheScreen();
});

it('keeps a result that the server refuses', async () => {
  const { server } = await openMarking();
  server.addRoute('PUT', ASSIGNMENT_PATHS.result, () => {
    throw new StandInError(404, 'NOT_FOUND');
  });
  addMistakes(3);
  fireEvent.press(screen.getByText('Save and next'));
  await screen.findByText(/Bilal Osman’s result wasn’t saved/);

  fireEvent.press(screen.getByText('View'));

  expect(await screen.findByText('8.5')).toBeOnTheScreen();
});

it('clears a saved result after confirmation', async () => {
  const { server } = await openMarking(`?studentId=${STUDENT_FIXTURES.aisha.id}`);

  fireEvent.press(screen.getByLabelText('Clear result'));
  fireEvent.press(await screen.findByText('Clear it'));

  await screen.findByText('Result cleared');
  expect(server.listRequests('DELETE', ASSIGNMENT_PATHS.result)).toHaveLength(1);
});

describe('offline from a cold start', () => {
  /** Marks Bilal in a sheet that was never opened online. */
  async function markOffline() {
    const app = createSchoolTestApp('teacher');
    addLessonRoutes(app.server);
    await app.openPath('/tools');
    await waitFor(async () => {
      expect(await app.services.storage.getItem('query.listCurrentAssignments')).not.toBeNull();
      expect(await app.services.storage.getItem('query.listTeachingSchools')).not.toBeNull();
    });
    screen.unmount();
    app.services.connectivity.setConnected(false);
    await app.openPath(ASSIGNMENTS_PATH);
    fireEvent.press(await screen.findByText('Mark'));
    await screen.findByText('Save and next');
    addMistakes(4);
    fireEvent.press(screen.getByText('Save and next'));
    await screen.findByText(/1 change will sync/);
    return app;
  }

  it('keeps a result through a restart', async () => {
    const app = await markOffline();

    screen.unmount();
    await app.openPath(`${ASSIGNMENTS_PATH}/${ASSIGNMENT_FIXTURE.id}`);

    expect(await screen.findByText('8 / 10')).toBeOnTheScreen();
  });

  it('carries a result into a next assignment that has not synced', async () => {
    await markOffline();
    fireEvent.press(screen.getByText('Skip'));
    fireEvent.press(screen.getByText('Set the next one'));
    fireEvent.press(await screen.findByText('Set assignment'));

    fireEvent.press(await screen.findByText('Al-Mulk 13–24'));
    fireEvent.press(await screen.findByText('Bilal Osman'));

    expect(await screen.findByText('Last lesson 8 / 10')).toBeOnTheScreen();
  });

  it('sends a result on reconnection', async () => {
    const app = await markOffline();

    act(() => app.services.connectivity.setConnected(true));

    expect((await waitForSavedResult(app)).body.mistakeCount).toBe(4);
  });
});
