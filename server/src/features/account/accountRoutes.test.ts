import { randomUUID } from 'node:crypto';
import { createUser } from '../../../../dev/testing/server/builders';
import {
  createIdea,
  createListing,
  createOffer,
} from '../../../../dev/testing/server/communityBuilders';
import { readEmailedToken } from '../../../../dev/testing/server/readEmailedToken';
import {
  createSchool,
  createSchoolRow,
  createStudent,
} from '../../../../dev/testing/server/schoolBuilders';
import { createTestClient, setUpTestServer } from '../../../../dev/testing/server/testServer';

const PASSWORD = 'correct horse';
const PASSWORD_CHANGE = { currentPassword: PASSWORD, newPassword: 'battery staple' };

const server = setUpTestServer();

function generateEmail() {
  return `${randomUUID()}@example.org`;
}

async function signUp() {
  const email = generateEmail();
  const { body } = await server.guest.post('/auth/signup', {
    name: 'Amina',
    email,
    password: PASSWORD,
  });
  return { ...body, email, ...createTestClient(server.httpServer, body.accessToken) };
}

async function createFeeCharge(school) {
  const date = '2027-01-07';
  const feeId = await createSchoolRow(server, school, 'fees', {
    class_id: school.classId,
    name: 'Books',
    amount: 3000,
    frequency: 'once',
    due_day: 7,
    bills_from: date,
    processed_on: date,
  });
  await createSchoolRow(server, school, 'fee_charges', {
    fee_id: feeId,
    student_id: school.studentId,
    term_id: school.termId,
    period_key: 'once',
    period_start: date,
    due_date: date,
    amount: 3000,
  });
}

it('changes the name', async () => {
  const user = await createUser(server);

  await user.put('/me/name', { name: ' Amina Karim ' }).expect(204);

  expect((await user.get('/me')).body.name).toBe('Amina Karim');
});

it('sends later emails in the chosen language', async () => {
  const user = await createUser(server);
  await user.put('/me/language', { language: 'ar' }).expect(204);

  await user.post('/auth/verification-email');
  await server.runQueuedJobs();

  expect(server.listEmails(user.email)).toMatchObject([{ subject: 'أكّد بريدك الإلكتروني' }]);
});

describe('the current password', () => {
  const wrongInput = { ...PASSWORD_CHANGE, email: 'new@example.org', currentPassword: 'wrong' };

  it.each([
    ['put', '/me/email'],
    ['put', '/me/password'],
    ['post', '/me/deletion'],
  ])('must be correct for %s %s', async (method, path) => {
    const user = await signUp();

    const { body } = await user[method](path, wrongInput);

    expect(body.error.details.issues).toEqual([
      { path: 'currentPassword', messageKey: 'incorrectPassword' },
    ]);
  });

  it('is not checked after ten wrong attempts', async () => {
    const user = await signUp();
    await Promise.all(Array.from({ length: 10 }, () => user.put('/me/password', wrongInput)));

    await user.put('/me/password', PASSWORD_CHANGE).expect(429);
  });
});

describe('changing the password', () => {
  it('lets the new password sign in', async () => {
    const user = await signUp();

    await user.put('/me/password', PASSWORD_CHANGE).expect(204);

    await server.guest
      .post('/auth/login', { email: user.email, password: 'battery staple' })
      .expect(200);
  });

  it('ends the sessions of other devices', async () => {
    const user = await signUp();
    const { body } = await server.guest
      .post('/auth/login', { email: user.email, password: PASSWORD })
      .expect(200);

    await user.put('/me/password', PASSWORD_CHANGE);

    await server.guest.post('/auth/refresh', { refreshToken: body.refreshToken }).expect(401);
  });

  it('invalidates a reset link', async () => {
    const user = await signUp();
    await server.runQueuedJobs();
    await server.guest.post('/auth/forgot-password', { email: user.email });
    const token = await readEmailedToken(server, user.email);

    await user.put('/me/password', PASSWORD_CHANGE).expect(204);

    await server.guest.post('/auth/reset-password', { token, password: PASSWORD }).expect(400);
  });

  it('keeps the session that changed it', async () => {
    const user = await signUp();

    await user.put('/me/password', PASSWORD_CHANGE).expect(204);

    await server.guest.post('/auth/refresh', { refreshToken: user.refreshToken }).expect(200);
  });
});

describe('changing the email', () => {
  it('leaves the new address unverified', async () => {
    const user = await signUp();
    await user
      .post('/auth/verify-email', { token: await readEmailedToken(server, user.email) })
      .expect(204);
    const email = generateEmail();

    await user.put('/me/email', { email, currentPassword: PASSWORD });

    expect((await user.get('/me')).body).toMatchObject({ email, isEmailVerified: false });
  });

  it('sends a working link to the new address', async () => {
    const user = await signUp();
    const email = generateEmail();

    await user.put('/me/email', { email, currentPassword: PASSWORD });

    await user
      .post('/auth/verify-email', { token: await readEmailedToken(server, email) })
      .expect(204);
  });

  it('invalidates a link that was sent to the previous address', async () => {
    const user = await signUp();
    const token = await readEmailedToken(server, user.email);

    await user.put('/me/email', { email: generateEmail(), currentPassword: PASSWORD });

    await user.post('/auth/verify-email', { token }).expect(400);
  });

  it('refuses the address of another account', async () => {
    const user = await signUp();
    const { email } = await createUser(server);

    const { body } = await user.put('/me/email', { email, currentPassword: PASSWORD });

    expect(body.error.code).toBe('EMAIL_IN_USE');
  });
});

describe('the export', () => {
  it('covers every table that references a user, except the secret email tokens', async () => {
    const user = await createUser(server);
    const { rows } = await server.pool.query(
      `SELECT DISTINCT conrelid::regclass::text AS name FROM pg_constraint
       WHERE confrelid IN ('users'::regclass, 'memberships'::regclass)`,
    );

    const { body } = await user.get('/me/export').expect(200);

    expect(rows.filter(({ name }) => !(name in body))).toEqual([{ name: 'email_tokens' }]);
  });

  it('holds no password hash', async () => {
    const user = await signUp();

    const { text } = await user.get('/me/export').expect(200);

    expect(text).not.toContain('argon2');
  });

  it('holds only the user’s own ideas', async () => {
    const { id, author } = await createIdea(server);
    await createIdea(server);

    const { body } = await author.get('/me/export');

    expect(body.ideas).toMatchObject([{ text: id }]);
  });

  it('holds a passenger’s phone number but not the driver’s', async () => {
    const { author } = await createOffer(server, (await createListing(server)).path);

    const { text } = await author.get('/me/export');

    expect(text.match(/07700 \d+/g)).toEqual(['07700 900222']);
  });

  it('omits the medical note, which only staff may read', async () => {
    const { parent, studentId } = await createSchool(server);
    await server.pool.query("UPDATE students SET medical_note = 'Asthma' WHERE id = $1", [
      studentId,
    ]);

    const { text } = await parent.get('/me/export').expect(200);

    expect(text).not.toContain('Asthma');
  });

  it('holds the school records of linked students only', async () => {
    const school = await createSchool(server);
    await createStudent(server, school);

    const { body } = await school.parent.get('/me/export');

    expect(body.enrolments).toMatchObject([{ student: 'Aisha Mansour', class: 'Hifz 1' }]);
  });

  it.each([
    ['parent', 1],
    ['student', 0],
  ])('gives a %s %i of the student’s fee charges', async (role, expectedCount) => {
    const school = await createSchool(server);
    await createFeeCharge(school);

    const { body } = await school[role].get('/me/export');

    expect(body.fee_charges).toHaveLength(expectedCount);
  });
});
