import { addCalendarDays, MILLISECONDS_PER_DAY } from '@riwaq/core';
import { insertStudents } from './insertStudents';
import { SEED_PROGRAMS } from './schoolList';
import type { SeedContext } from './seedContext';
import { createSeedId, SEED_SCHOOL_ID } from './seedIds';
import { insertSchoolMembers, insertSchoolRows } from './seedSchool';
import { CONGREGATION } from './seedUsers';
import { listSeedStudents, SEED_FAMILIES, SEED_STUDENT_IDS, type SeedFamily } from './studentList';
import { TEST_LOGINS } from './testLogins';

const APPLICATIONS = [
  [
    TEST_LOGINS.member,
    'Ilyas',
    6,
    'reading',
    'submitted',
    'He knows his letters and loves being read to.',
  ],
  [
    CONGREGATION[1],
    'Safiyya',
    10,
    'hifz',
    'submitted',
    'She has memorised half of juz 30 at home.',
  ],
  [CONGREGATION[3], 'Emre', 5, 'reading', 'submitted', ''],
  [CONGREGATION[5], 'Tahmid', 13, 'studies', 'submitted', 'We have just moved here from Leeds.'],
  [CONGREGATION[7], 'Hiba', 3, 'reading', 'rejected', ''],
] as const;

interface SeedGuardian {
  id: string;
  name: string;
  phone: string;
  email: string;
  relation: string;
}

function listGuardians({ mother, fatherName, phone }: SeedFamily): SeedGuardian[] {
  const guardians = [{ name: mother.name, phone, email: mother.email, relation: 'mother' }];
  if (fatherName) {
    guardians.push({
      name: fatherName,
      phone: phone.replace(' 9001', ' 9004'),
      email: '',
      relation: 'father',
    });
  }
  return guardians.map(guardian => ({
    ...guardian,
    id: createSeedId(`guardian ${guardian.name}`),
  }));
}

function listApplicationRows({ now, today }: SeedContext): Record<string, unknown>[] {
  return APPLICATIONS.map(([applicant, givenName, age, program, status, note], index) => ({
    program_id: SEED_PROGRAMS[program].id,
    applicant_id: applicant?.id,
    student_name: `${givenName} ${applicant?.name.split(' ')[1]}`,
    date_of_birth: addCalendarDays(today, -age * 366 - index * 41 - 30),
    relation: 'mother',
    phone: `07700 90070${index}`,
    note,
    status,
    decision_note:
      status === 'rejected' ? 'Children start with us at five. Please apply again then.' : '',
    submitted_at: new Date(now.getTime() - (index + 1) * MILLISECONDS_PER_DAY),
  }));
}

export async function seedStudents(context: SeedContext): Promise<void> {
  const students = listSeedStudents(context.today);
  const parents = SEED_FAMILIES.filter(family => family.hasAccount).map(family => family.mother);
  const rowsByTable = {
    guardians: SEED_FAMILIES.flatMap(listGuardians).map(({ id, name, phone, email }) => ({
      id,
      name,
      phone,
      email,
    })),
    student_guardians: students.flatMap(student =>
      listGuardians(student.family).map(({ id, relation }) => ({
        student_id: student.id,
        guardian_id: id,
        relation,
      })),
    ),
    student_links: [
      ...students
        .filter(student => student.family.hasAccount)
        .map(({ id, family }) => ({ student_id: id, user_id: family.mother.id, role: 'parent' })),
      { student_id: SEED_STUDENT_IDS.aisha, user_id: TEST_LOGINS.student.id, role: 'student' },
      { student_id: SEED_STUDENT_IDS.tariq, user_id: TEST_LOGINS.alumnus.id, role: 'student' },
    ],
    applications: listApplicationRows(context),
  };

  await insertSchoolMembers(
    context,
    'parent',
    parents.filter(parent => parent !== TEST_LOGINS.parent),
  );
  await insertStudents(context.client, SEED_SCHOOL_ID, students);
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    await insertSchoolRows(context, tableName, rows);
  }
}
