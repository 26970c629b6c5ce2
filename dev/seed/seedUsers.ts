import { MILLISECONDS_PER_MINUTE } from '@riwaq/core';
import { insertRows } from './insertRows';
import type { SeedContext } from './seedContext';
import { createSeedId, SEED_MOSQUE_ID, SEED_SCHOOL_ID } from './seedIds';
import { TEST_LOGINS, type TestLogin } from './testLogins';

const GIVEN_NAMES = ['Omar', 'Maryam', 'Bilal', 'Khadija', 'Hamza', 'Zainab', 'Ibrahim', 'Sumaya'];
const FAMILY_NAMES = ['Siddiq', 'Hassan', 'Osman', 'Yilmaz', 'Diallo', 'Begum', 'Farouk'];

/** Followers of the home mosque, for other seeds to use as authors and voters. */
export const CONGREGATION = Array.from(
  { length: GIVEN_NAMES.length * FAMILY_NAMES.length },
  (_, index): TestLogin => {
    const name = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
    const email = `${name.toLowerCase().replace(' ', '.')}@riwaq.test`;
    return { id: createSeedId(email), email, name };
  },
);

export async function seedUsers({ client, now, passwordHash }: SeedContext): Promise<void> {
  const { member, mosqueAdmin, schoolAdmin, teacher, parent, student, alumnus, operator } =
    TEST_LOGINS;
  const users = [...Object.values(TEST_LOGINS), ...CONGREGATION];
  const createdAt = new Date(now.getTime() - MILLISECONDS_PER_MINUTE);

  await insertRows(
    client,
    'users',
    users.map(user => ({
      ...user,
      password_hash: passwordHash,
      is_email_verified: true,
      is_operator: user === operator,
      created_at: createdAt,
    })),
  );
  await insertRows(client, 'follows', [
    ...users.map(user => ({
      user_id: user.id,
      organization_id: SEED_MOSQUE_ID,
      created_at: createdAt,
    })),
    ...['Riverside Islamic Centre', 'Baitul Aman Mosque'].map(name => ({
      user_id: member.id,
      organization_id: createSeedId(name),
      created_at: now,
    })),
  ]);
  await client.query('UPDATE users SET home_mosque_id = $1', [SEED_MOSQUE_ID]);
  await insertRows(client, 'memberships', [
    { organization_id: SEED_MOSQUE_ID, user_id: mosqueAdmin.id, role: 'mosque_admin' },
    { organization_id: SEED_SCHOOL_ID, user_id: schoolAdmin.id, role: 'school_admin' },
    { organization_id: SEED_SCHOOL_ID, user_id: teacher.id, role: 'teacher' },
    { organization_id: SEED_SCHOOL_ID, user_id: parent.id, role: 'parent' },
    { organization_id: SEED_SCHOOL_ID, user_id: student.id, role: 'student' },
    { organization_id: SEED_SCHOOL_ID, user_id: alumnus.id, role: 'student' },
  ]);
}
