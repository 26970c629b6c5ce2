import {
  createMember,
  createOrganization,
  createUser,
} from '../../../../dev/testing/server/builders';
import {
  createIdea,
  createListing,
  createOffer,
  listEmailSubjects,
} from '../../../../dev/testing/server/communityBuilders';
import { createSchool } from '../../../../dev/testing/server/schoolBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { insertRows } from '../../../../dev/seed/insertRows';
import { hashPassword } from '../auth/passwords';
import { updatePasswordHash } from '../auth/userQueries';

const PASSWORD = 'correct horse';

const server = setUpTestServer();

async function requestDeletion(user) {
  await updatePasswordHash(server.pool, user.id, await hashPassword(PASSWORD));
  return user.post('/me/deletion', { currentPassword: PASSWORD });
}

async function deleteAccount(user) {
  expect((await requestDeletion(user)).status).toBe(204);
}

async function selectRows(sql, ...values) {
  return (await server.pool.query(sql, values)).rows;
}

async function createSubscriber() {
  const user = await createUser(server);
  await insertRows(server.pool, 'premium_subscriptions', [
    {
      store: 'app_store',
      reference: user.id,
      user_id: user.id,
      plan_id: 'premium_yearly',
      expires_at: '2028-01-01',
      will_renew: true,
    },
  ]);
  return user;
}

it('has no foreign key that can block deleting a user, directly or through a cascade', async () => {
  const blockingKeys = await selectRows(`
    WITH RECURSIVE deleted_tables (id) AS (
      SELECT 'users'::regclass::oid
      UNION
      SELECT conrelid FROM pg_constraint JOIN deleted_tables ON confrelid = id WHERE confdeltype = 'c'
    )
    SELECT conname FROM pg_constraint JOIN deleted_tables ON confrelid = id
    WHERE CASE confdeltype
      WHEN 'c' THEN false -- CASCADE
      WHEN 'n' THEN EXISTS ( -- SET NULL fails on a NOT NULL column.
        SELECT FROM pg_attribute
        WHERE attrelid = conrelid AND attnum = ANY(coalesce(confdelsetcols, conkey)) AND attnotnull
      )
      ELSE true
    END`);

  expect(blockingKeys).toEqual([]);
});

it('removes the login', async () => {
  const user = await createUser(server);

  await deleteAccount(user);

  await server.guest.post('/auth/login', { email: user.email, password: PASSWORD }).expect(401);
});

it('removes the user’s posts', async () => {
  const { id, author } = await createIdea(server);

  await deleteAccount(author);

  expect(await selectRows('SELECT FROM ideas WHERE id = $1', id)).toEqual([]);
});

it('tells passengers that the user’s carpool is cancelled', async () => {
  const { path, owner } = await createListing(server);
  const { author } = await createOffer(server, path);

  await deleteAccount(owner);

  expect(await listEmailSubjects(server, author)).toEqual(['Omar Siddiq’s carpool is cancelled']);
});

it('removes a message that only the user received', async () => {
  const { path, owner } = await createListing(server);
  await createOffer(server, path);
  await server.runQueuedJobs();
  const [{ id }] = await selectRows(
    'SELECT message_id AS id FROM message_receipts WHERE user_id = $1',
    owner.id,
  );

  await deleteAccount(owner);

  expect(await selectRows('SELECT FROM messages WHERE id = $1', id)).toEqual([]);
});

describe('a subscriber', () => {
  it('is warned that the subscription still renews', async () => {
    const user = await createSubscriber();

    expect((await user.get('/me/deletion')).body.hasRenewingSubscription).toBe(true);
  });

  it('can be deleted while they have a home mosque', async () => {
    const user = await createSubscriber();
    const { id: organizationId } = await createOrganization(server);
    await user.put('/me/home-mosque', { organizationId }).expect(204);

    expect((await requestDeletion(user)).status).toBe(204);
  });
});

describe('a school', () => {
  it('keeps a student’s attendance when the family’s accounts are deleted', async () => {
    const { organizationId, sectionId, studentId, parent, student } = await createSchool(server);
    await insertRows(server.pool, 'attendance', [
      {
        organization_id: organizationId,
        section_id: sectionId,
        student_id: studentId,
        date: '2027-01-06',
        status: 'late',
      },
    ]);

    await deleteAccount(parent);
    await deleteAccount(student);

    const rows = await selectRows('SELECT status FROM attendance WHERE student_id = $1', studentId);
    expect(rows).toEqual([{ status: 'late' }]);
  });

  it('keeps the section of a deleted teacher', async () => {
    const { sectionId, classTeacher } = await createSchool(server);

    await deleteAccount(classTeacher);

    const rows = await selectRows('SELECT class_teacher_id FROM sections WHERE id = $1', sectionId);
    expect(rows).toEqual([{ class_teacher_id: null }]);
  });
});

describe('a sole admin', () => {
  it('is refused with the organization’s name', async () => {
    const { admin } = await createSchool(server);

    const { body } = await requestDeletion(admin);

    expect(body.error).toMatchObject({
      code: 'SOLE_ADMIN_CANNOT_BE_DELETED',
      details: { organizationNames: 'Noor Academy' },
    });
  });

  it('sees the organization in the preview', async () => {
    const { admin, organizationId } = await createSchool(server);

    const { body } = await admin.get('/me/deletion');

    expect(body.soleAdminOrganizations).toEqual([
      { id: organizationId, name: 'Noor Academy', type: 'school' },
    ]);
  });

  it('remains when the last two admins request deletion concurrently', async () => {
    const { id } = await createOrganization(server);
    const admins = [
      await createMember(server, id, 'mosque_admin'),
      await createMember(server, id, 'mosque_admin'),
    ];

    const responses = await Promise.all(admins.map(requestDeletion));

    expect(responses.map(response => response.status).sort()).toEqual([204, 409]);
  });
});
