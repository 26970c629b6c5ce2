import { randomUUID } from 'node:crypto';
import {
  createMember,
  createOrganization,
  createUser,
} from '../../../../dev/testing/server/builders';
import { createIdea } from '../../../../dev/testing/server/communityBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';
import { grantOperator } from './grantOperatorCommand';

const server = setUpTestServer();

const APPLICANT = { applicantTitle: 'Secretary', evidence: 'Ring the office on 020 7946 0000.' };
const REGISTRATION = {
  ...APPLICANT,
  type: 'mosque',
  name: 'Masjid as-Salam',
  address: '1 Dock Road',
  position: { latitude: 40.71, longitude: -74 },
  timeZone: 'America/New_York',
};
const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reason: 'Nobody answered the phone.' };

async function registerMosque() {
  const id = randomUUID();
  const applicant = await createUser(server);
  await applicant.put(`/registrations/${id}`, REGISTRATION);
  return { id, applicant, path: `/organizations/${id}` };
}

async function claimMosque(organizationId?) {
  const id = organizationId ?? (await createOrganization(server, { is_claimed: false })).id;
  const applicant = await createUser(server);
  const response = await applicant.put(`/organizations/${id}/claim`, APPLICANT);
  return { id, applicant, response };
}

function createOperator() {
  return createUser(server, { is_operator: true });
}

async function listRequests(user) {
  return (await user.get('/me/listing-requests')).body;
}

async function decideRequest(applicant, decision) {
  const [request] = await listRequests(applicant);
  return (await createOperator()).put(
    `/operator/listing-requests/${request.id}/decision`,
    decision,
  );
}

async function putListingStatus(id, listingStatus) {
  return (await createOperator()).put(`/operator/listings/${id}/status`, {
    listingStatus,
    reason: 'It has closed.',
  });
}

describe('a registration', () => {
  it('makes the applicant the admin of a pending organization', async () => {
    const { applicant } = await registerMosque();

    expect((await applicant.get('/me')).body.memberships).toMatchObject([
      { role: 'mosque_admin', listingStatus: 'pending' },
    ]);
  });

  it('is refused with a time zone that PostgreSQL does not know', async () => {
    const applicant = await createUser(server);

    await applicant
      .put(`/registrations/${randomUUID()}`, { ...REGISTRATION, timeZone: 'US/Pacific-New' })
      .expect(400);
  });

  it('starts with the calculation method of its country', async () => {
    const { applicant, path } = await registerMosque();

    expect((await applicant.get(path)).body.timetable.calculation.method).toBe('NorthAmerica');
  });

  it('needs a verified email', async () => {
    const user = await createUser(server, { is_email_verified: false });

    const { body } = await user.put(`/registrations/${randomUUID()}`, REGISTRATION);

    expect(body.error.code).toBe('EMAIL_NOT_VERIFIED');
  });

  it('succeeds when it is repeated', async () => {
    const { id, applicant } = await registerMosque();

    expect((await applicant.put(`/registrations/${id}`, REGISTRATION)).status).toBe(204);
  });

  it('is refused for the id of another organization', async () => {
    const { id } = await createOrganization(server);
    const user = await createUser(server);

    expect((await user.put(`/registrations/${id}`, REGISTRATION)).status).toBe(409);
  });

  it('is refused while five others are unapproved', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => user.put(`/registrations/${randomUUID()}`, REGISTRATION)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 204, 204, 204, 204, 409]);
  });

  it('is hidden from guests before approval', async () => {
    const { path } = await registerMosque();

    expect((await server.guest.get(path)).status).toBe(404);
  });

  it('is public after approval', async () => {
    const { applicant, path } = await registerMosque();

    await decideRequest(applicant, APPROVAL);

    expect((await server.guest.get(path)).status).toBe(200);
  });

  it('has its rejection reason emailed to the applicant', async () => {
    const { applicant } = await registerMosque();

    await decideRequest(applicant, REJECTION);
    await server.runQueuedJobs();

    expect(server.listEmails(applicant.email)[0].text).toContain('Nobody answered the phone.');
  });

  it('is pending again when resubmitted after rejection', async () => {
    const { applicant, path } = await registerMosque();
    await decideRequest(applicant, REJECTION);

    await applicant.put(`${path}/registration`, APPLICANT);

    expect(await listRequests(applicant)).toMatchObject([{ status: 'pending' }]);
  });

  it('cannot be rejected after approval', async () => {
    const { applicant } = await registerMosque();
    await decideRequest(applicant, APPROVAL);

    const { body } = await decideRequest(applicant, REJECTION);

    expect(body.error.code).toBe('LISTING_REQUEST_DECIDED');
  });

  it('deletes the organization when withdrawn', async () => {
    const { applicant, path } = await registerMosque();

    await applicant.delete(`${path}/registration`);

    expect((await applicant.get(path)).status).toBe(404);
  });

  it('cannot be withdrawn after approval', async () => {
    const { applicant, path } = await registerMosque();
    await decideRequest(applicant, APPROVAL);

    expect((await applicant.delete(`${path}/registration`)).status).toBe(409);
  });
});

describe('a claim', () => {
  it('grants nothing before approval', async () => {
    const { applicant } = await claimMosque();

    expect((await applicant.get('/me')).body.memberships).toEqual([]);
  });

  it('makes the applicant an admin after approval', async () => {
    const { applicant } = await claimMosque();

    await decideRequest(applicant, APPROVAL);

    expect((await applicant.get('/me')).body.memberships).toMatchObject([{ role: 'mosque_admin' }]);
  });

  it('has its approval emailed to the applicant', async () => {
    const { applicant } = await claimMosque();

    await decideRequest(applicant, APPROVAL);
    await server.runQueuedJobs();

    expect(server.listEmails(applicant.email)).toMatchObject([
      { subject: 'You now manage Masjid an-Noor' },
    ]);
  });

  it('is refused for a claimed organization', async () => {
    const { response } = await claimMosque((await createOrganization(server)).id);

    expect(response.body.error.code).toBe('ALREADY_CLAIMED');
  });

  it('is approved for only one of two applicants', async () => {
    const firstClaim = await claimMosque();
    const claims = [firstClaim, await claimMosque(firstClaim.id)];

    const responses = await Promise.all(
      claims.map(claim => decideRequest(claim.applicant, APPROVAL)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('can be withdrawn', async () => {
    const { id, applicant } = await claimMosque();

    await applicant.delete(`/organizations/${id}/claim`);

    expect(await listRequests(applicant)).toEqual([]);
  });
});

describe('an operator', () => {
  it.each([
    ['get', 'listing-request-counts'],
    ['get', 'listing-requests'],
    ['put', 'listing-requests/1/decision'],
    ['get', 'listings'],
    ['put', 'listings/1/status'],
  ])('is required for %s %s', async (method, subpath) => {
    const user = await createUser(server);

    expect((await user[method](`/operator/${subpath}`)).status).toBe(403);
  });

  it('hides an organization by unlisting it', async () => {
    const { id } = await createOrganization(server);

    await putListingStatus(id, 'unlisted');

    expect((await server.guest.get(`/organizations/${id}`)).status).toBe(404);
  });

  it('has the reason for unlisting emailed to the admins', async () => {
    const { id } = await createOrganization(server);
    const admin = await createMember(server, id, 'mosque_admin');

    await putListingStatus(id, 'unlisted');
    await server.runQueuedJobs();

    expect(server.listEmails(admin.email)[0].text).toContain('It has closed.');
  });

  it('lists an unlisted organization again', async () => {
    const { id } = await createOrganization(server, { listing_status: 'unlisted' });

    await putListingStatus(id, 'listed');

    expect((await server.guest.get(`/organizations/${id}`)).status).toBe(200);
  });

  it('finds an unlisted organization by name', async () => {
    await createOrganization(server, { name: 'Gülbahçe Camii', listing_status: 'unlisted' });

    const { body } = await (
      await createOperator()
    ).get('/operator/listings', { query: 'gulbahce' });

    expect(body.items).toMatchObject([{ name: 'Gülbahçe Camii' }]);
  });

  it('cannot read a school’s members', async () => {
    const { id } = await createOrganization(server, { type: 'school' });

    const { status } = await (await createOperator()).get(`/organizations/${id}/team/members`);

    expect(status).toBe(403);
  });
});

describe('the review email', () => {
  let operator;

  beforeEach(async () => {
    await server.pool.query('TRUNCATE listing_requests, post_reports');
    await runDelayedJobs();
    operator = await createOperator();
  });

  async function runDelayedJobs() {
    await server.pool.query(
      'SELECT graphile_worker.reschedule_jobs(array_agg(id), now()) FROM graphile_worker.jobs',
    );
    await server.runQueuedJobs();
  }

  it('covers a registration and a claim at once', async () => {
    await registerMosque();
    await claimMosque();

    await runDelayedJobs();

    expect(server.listEmails(operator.email)).toMatchObject([
      { text: expect.stringContaining('Registrations: 1\nClaims: 1') },
    ]);
  });

  it('links to the reported posts after a report', async () => {
    const { id } = await createIdea(server);
    await (await createUser(server)).put(`/me/reports/idea/${id}`, { reason: 'spam', note: '' });

    await runDelayedJobs();

    expect(server.listEmails(operator.email)[0].text).toContain('/operator?view=report');
  });

  it('is not sent once the request is decided', async () => {
    await decideRequest((await registerMosque()).applicant, APPROVAL);

    await runDelayedJobs();

    expect(server.listEmails(operator.email)).toEqual([]);
  });
});

describe('grantOperator', () => {
  it('matches the email in any case', async () => {
    const user = await createUser(server);

    await grantOperator(server.pool, user.email.toUpperCase());

    expect((await user.get('/me')).body.isOperator).toBe(true);
  });

  it('names an unknown email', async () => {
    await expect(grantOperator(server.pool, 'nobody@example.org')).rejects.toThrow(
      'No user has verified the email nobody@example.org',
    );
  });

  it('refuses an unverified email', async () => {
    const user = await createUser(server, { is_email_verified: false });

    await expect(grantOperator(server.pool, user.email)).rejects.toThrow('No user has verified');
  });
});
