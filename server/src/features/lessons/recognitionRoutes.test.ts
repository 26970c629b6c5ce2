import { MESSAGE_PATHS } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createSchool,
  createStudent,
  type TestSchool,
} from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

function putRecognition(school: TestSchool, id: string, period = 'December') {
  return school.classTeacher.put(`${school.path}/students/${school.studentId}/recognitions/${id}`, {
    title: 'Student of the month',
    period,
    note: '',
  });
}

it('shows a corrected recognition to the parent', async () => {
  const school = await createSchool(server);
  const id = randomUUID();
  await putRecognition(school, id);
  await putRecognition(school, id, 'January');

  const response = await school.parent.get(
    `${school.path}/students/${school.studentId}/recognitions`,
  );

  expect(response.body).toMatchObject([{ title: 'Student of the month', period: 'January' }]);
});

it.each(['parent', 'student'] as const)('sends the %s one push that names no child', async role => {
  const school = await createSchool(server);
  await school[role].put(MESSAGE_PATHS.pushToken, { token: randomUUID() });
  const id = randomUUID();
  await putRecognition(school, id);
  await putRecognition(school, id, 'January');

  await server.runQueuedJobs();

  expect(server.listPushes(school[role].id)).toMatchObject([
    { title: 'Good news from school', body: 'There is a new recognition to see.' },
  ]);
});

it('does not overwrite the recognition of another student', async () => {
  const school = await createSchool(server);
  const id = randomUUID();
  await putRecognition(school, id);

  const response = await putRecognition(
    { ...school, studentId: await createStudent(server, school) },
    id,
  );

  expect(response.status).toBe(404);
});
