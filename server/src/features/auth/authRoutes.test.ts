import { randomUUID } from 'node:crypto';
import { readEmailedToken } from '../../../../dev/testing/server/readEmailedToken';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();
const PASSWORD = 'correct horse';

async function signUp() {
  const email = `${randomUUID()}@example.org`;
  const { body } = await server.guest.post('/auth/signup', {
    email,
    password: PASSWORD,
    name: 'Amina',
  });
  return { email, ...body };
}

async function requestResetToken(email) {
  await server.runQueuedJobs();
  await server.guest.post('/auth/forgot-password', { email });
  return readEmailedToken(server, email);
}

const getCurrentUser = accessToken => server.guest.get('/me').auth(accessToken, { type: 'bearer' });
const refreshSession = refreshToken => server.guest.post('/auth/refresh', { refreshToken });
const resetPassword = token =>
  server.guest.post('/auth/reset-password', { token, password: 'new password' });

describe('sign-up', () => {
  it('returns an access token for the new account', async () => {
    const { email, accessToken } = await signUp();

    const { body } = await getCurrentUser(accessToken);

    expect(body).toMatchObject({
      email,
      name: 'Amina',
      homeMosqueId: null,
      isEmailVerified: false,
    });
  });

  it('refuses a registered email in another case', async () => {
    const { email } = await signUp();

    const { body } = await server.guest.post('/auth/signup', {
      email: email.toUpperCase(),
      password: PASSWORD,
      name: 'Bilal',
    });

    expect(body.error.code).toBe('EMAIL_ALREADY_REGISTERED');
  });

  it('names the invalid field and its limit', async () => {
    const { body } = await server.guest.post('/auth/signup', {
      email: 'a@example.org',
      password: 'short',
      name: 'Amina',
    });

    expect(body.error.details.issues).toEqual([
      { path: 'password', messageKey: 'tooShort', limit: 8 },
    ]);
  });

  it('verifies the address through the emailed link', async () => {
    const { email, accessToken } = await signUp();

    await server.guest.post('/auth/verify-email', { token: await readEmailedToken(server, email) });

    expect((await getCurrentUser(accessToken)).body.isEmailVerified).toBe(true);
  });
});

describe('sign-in', () => {
  it('responds the same to a wrong password and an unknown address', async () => {
    const { email } = await signUp();

    const knownResponse = await server.guest.post('/auth/login', { email, password: 'wrong' });
    const unknownResponse = await server.guest.post('/auth/login', {
      email: 'unknown@example.org',
      password: 'wrong',
    });

    expect([unknownResponse.status, unknownResponse.body]).toEqual([401, knownResponse.body]);
  });

  it('limits an account to 10 failed attempts', async () => {
    const { email } = await signUp();
    await Promise.all(
      Array.from({ length: 10 }, () =>
        server.guest.post('/auth/login', { email, password: 'wrong' }),
      ),
    );

    const response = await server.guest.post('/auth/login', { email, password: PASSWORD });

    expect(response.status).toBe(429);
  });

  it('gives a browser its refresh token only in a protected cookie', async () => {
    const { email } = await signUp();

    const response = await server.guest
      .post('/auth/login', { email, password: PASSWORD })
      .set('X-Token-Transport', 'cookie');

    expect(response.body.refreshToken).toBeUndefined();
    expect(response.headers['set-cookie'][0]).toContain('HttpOnly; Secure; SameSite=Strict');
  });
});

describe('sessions', () => {
  it('expires an access token after 15 minutes', async () => {
    const { accessToken } = await signUp();
    await getCurrentUser(accessToken).expect(200);

    server.clock.advanceMinutes(15);

    expect((await getCurrentUser(accessToken)).status).toBe(401);
  });

  it('accepts a refresh token again when the response was lost', async () => {
    const { refreshToken } = await signUp();
    await refreshSession(refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(200);
  });

  it('refuses a refresh token once its successor was used', async () => {
    const { refreshToken } = await signUp();
    const { body } = await refreshSession(refreshToken);
    await refreshSession(body.refreshToken);

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('revokes the refresh token at sign-out', async () => {
    const { refreshToken } = await signUp();

    await server.guest.post('/auth/logout', { refreshToken });

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });
});

describe('password reset', () => {
  it('sets the new password', async () => {
    const { email } = await signUp();

    await resetPassword(await requestResetToken(email));

    expect(
      (await server.guest.post('/auth/login', { email, password: 'new password' })).status,
    ).toBe(200);
  });

  it('revokes existing refresh tokens', async () => {
    const { email, refreshToken } = await signUp();

    await resetPassword(await requestResetToken(email));

    expect((await refreshSession(refreshToken)).status).toBe(401);
  });

  it('refuses an older link after a reset', async () => {
    const { email } = await signUp();
    const olderToken = await requestResetToken(email);
    await resetPassword(await requestResetToken(email));

    expect((await resetPassword(olderToken)).body.error.code).toBe('LINK_EXPIRED');
  });

  it('refuses a link after an hour', async () => {
    const token = await requestResetToken((await signUp()).email);

    server.clock.advanceMinutes(60);

    expect((await resetPassword(token)).body.error.code).toBe('LINK_EXPIRED');
  });

  it('does not reveal that an address is unknown', async () => {
    const response = await server.guest.post('/auth/forgot-password', {
      email: 'unknown@example.org',
    });

    expect(response.status).toBe(204);
  });
});
