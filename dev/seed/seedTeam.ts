import { INVITATION_LIFETIME_DAYS, MILLISECONDS_PER_DAY } from '@riwaq/core';
import { insertRows } from './insertRows';
import type { SeedContext } from './seedContext';
import { SEED_MOSQUE_ID, SEED_SCHOOL_ID } from './seedIds';
import { CONGREGATION } from './seedUsers';
import { TEST_LOGINS } from './testLogins';

const INVITATIONS = [
  { role: 'mosque_admin', code: 'KX7MP4TRW9', ageDays: 2, redeemer: CONGREGATION.at(-4) },
  { role: 'mosque_admin', code: 'SABR7QAMR5', ageDays: 1 },
  { role: 'mosque_admin', code: 'H3ZQ8VND6B', ageDays: 3, email: 'ruqayya.amin@riwaq.test' },
  { role: 'mosque_admin', code: 'W5GC2YJF8E', ageDays: 20, email: 'treasurer@riwaq.test' },
  { role: 'teacher', code: 'P9DT6RXA3M', ageDays: 1, redeemer: CONGREGATION.at(-5) },
  { role: 'teacher', code: 'B4NE7KUS2Z', ageDays: 4, email: 'nusaybah.ali@riwaq.test' },
];

export async function seedTeam({ client, now }: SeedContext): Promise<void> {
  const addDays = (dayCount: number): Date =>
    new Date(now.getTime() + dayCount * MILLISECONDS_PER_DAY);
  await insertRows(
    client,
    'invitations',
    INVITATIONS.map(({ role, code, ageDays, email, redeemer }) => ({
      organization_id: role === 'mosque_admin' ? SEED_MOSQUE_ID : SEED_SCHOOL_ID,
      inviter_id: role === 'mosque_admin' ? TEST_LOGINS.mosqueAdmin.id : TEST_LOGINS.schoolAdmin.id,
      role,
      code,
      email,
      status: redeemer ? 'redeemed' : 'open',
      redeemer_id: redeemer?.id,
      created_at: addDays(-ageDays),
      expires_at: addDays(INVITATION_LIFETIME_DAYS - ageDays),
    })),
  );
}
