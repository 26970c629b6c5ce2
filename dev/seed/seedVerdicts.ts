import { MILLISECONDS_PER_DAY } from '@riwaq/core';
import { createSchoolLogin } from './schoolList';
import type { SeedContext } from './seedContext';
import { insertSchoolMembers, insertSchoolRows } from './seedSchool';
import { listSeedStudents, SEED_STUDENT_IDS } from './studentList';

const VERDICT_PLANS = [
  {
    status: 'pending',
    text: 'The Arabic I learnt here means that I understand what I recite in every prayer. I still meet my classmates each Friday.',
  },
  {
    status: 'approved',
    text: 'I arrived at six not knowing my letters, and left able to lead tarawih. My teachers were patient with me every single week.',
  },
  {
    status: 'approved',
    text: 'It never felt like more school after school. We could ask anything, and we were always taken seriously.',
  },
];

/** Every former student has written one, except the alumnus login. */
export async function seedVerdicts(context: SeedContext): Promise<void> {
  const authors = listSeedStudents(context.today)
    .filter(({ id, status }) => status === 'alumni' && id !== SEED_STUDENT_IDS.tariq)
    .map(({ id, name }) => ({ studentId: id, login: createSchoolLogin(name) }));

  await insertSchoolMembers(
    context,
    'student',
    authors.map(author => author.login),
  );
  await insertSchoolRows(
    context,
    'student_links',
    authors.map(({ studentId, login }) => ({
      student_id: studentId,
      user_id: login.id,
      role: 'student',
    })),
  );
  await insertSchoolRows(
    context,
    'verdicts',
    authors.map(({ studentId, login }, index) => ({
      ...VERDICT_PLANS[index],
      student_id: studentId,
      author_id: login.id,
      submitted_at: new Date(context.now.getTime() - (2 + index * 9) * MILLISECONDS_PER_DAY),
    })),
  );
}
