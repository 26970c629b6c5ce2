import type { EnteredPrayerDay, Role } from '@riwaq/core';
import { randomUUID } from 'node:crypto';
import { signAccessToken } from '../../../server/src/features/auth/accessTokens';
import { insertSession } from '../../../server/src/features/auth/tokenQueries';
import { insertMembership } from '../../../server/src/features/organizations/membershipQueries';
import { insertOrganization } from '../../seed/insertOrganization';
import { insertRows } from '../../seed/insertRows';
import { createFakeClock } from '../../standIn/fakeClock';
import { createTestClient, type TestClient, type TestServer } from './testServer';

/** Values by column name, replacing a builder's defaults. */
export type ColumnValues = Record<string, unknown>;

export interface TestUser extends TestClient {
  id: string;
  email: string;
}

/** Tokens signed at this time stay valid when a test moves the clock. */
const TOKEN_CLOCK = createFakeClock('2070-01-01T00:00Z');

export async function createUser(
  { pool, clock, context, httpServer }: TestServer,
  columns: ColumnValues = {},
): Promise<TestUser> {
  const id = randomUUID();
  const row = {
    id,
    email: `${id}@example.org`,
    name: 'Amina Rahman',
    password_hash: '',
    is_email_verified: true,
    created_at: clock.getNow(),
    ...columns,
  };
  await insertRows(pool, 'users', [row]);
  const principal = await insertSession(pool, row.id, TOKEN_CLOCK.getNow());
  const accessToken = await signAccessToken({ ...context, clock: TOKEN_CLOCK }, principal);
  return { id: row.id, email: row.email, ...createTestClient(httpServer, accessToken) };
}

export async function createMember(
  server: TestServer,
  organizationId: string,
  role: Role,
  columns?: ColumnValues,
): Promise<TestUser> {
  const user = await createUser(server, columns);
  await insertMembership(server.pool, organizationId, user.id, role);
  return user;
}

/** By default a listed, claimed mosque in London. */
export function createOrganization(
  { pool, clock }: TestServer,
  columns: ColumnValues = {},
): Promise<{ id: string; slug: string }> {
  return insertOrganization(pool, { created_at: clock.getNow(), ...columns });
}

export function createPrayerDays(
  { pool }: TestServer,
  organizationId: string,
  days: EnteredPrayerDay[],
): Promise<void> {
  return insertRows(
    pool,
    'prayer_days',
    days.map(day => ({ organization_id: organizationId, date: day.date, entered_day: day })),
  );
}
