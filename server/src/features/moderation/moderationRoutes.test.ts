import { randomUUID } from 'node:crypto';
import { createUser } from '../../../../dev/testing/server/builders';
import {
  createIdea,
  createListing,
  createOffer,
  listEmailSubjects,
  OFFER_INPUT,
} from '../../../../dev/testing/server/communityBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

const REPORT = { reason: 'spam', note: '' };

describe('reports', () => {
  let operator;

  beforeEach(async () => {
    await server.pool.query('DELETE FROM post_reports');
    operator = await createUser(server, { is_operator: true });
  });

  async function listQueue() {
    return (await operator.get('/moderation/posts').expect(200)).body.items;
  }

  async function createReportedIdea() {
    const idea = await createIdea(server);
    const reporter = await createUser(server);
    await reporter.put(`/me/reports/idea/${idea.id}`, REPORT).expect(204);
    return { ...idea, reporter };
  }

  it('queues a post once, with one report per user', async () => {
    const { id, reporter } = await createReportedIdea();

    await reporter.put(`/me/reports/idea/${id}`, REPORT);
    await operator.put(`/me/reports/idea/${id}`, REPORT);

    expect(await listQueue()).toMatchObject([{ postId: id, reportCount: 2 }]);
  });

  it('keeps the reported text after the author edits it', async () => {
    const { id, path, author } = await createReportedIdea();

    await author.put(path, { text: 'Edited' });

    expect(await listQueue()).toMatchObject([{ text: 'Edited', reports: [{ reportedText: id }] }]);
  });

  it('keeps a dismissed report out of the queue when it is replayed', async () => {
    const { id, reporter } = await createReportedIdea();

    await operator.delete(`/moderation/posts/idea/${id}/reports`);
    await reporter.put(`/me/reports/idea/${id}`, REPORT);

    expect(await listQueue()).toEqual([]);
  });

  it('removes the reports with the post', async () => {
    const { id } = await createReportedIdea();

    await operator.delete(`/moderation/posts/idea/${id}`);

    expect(await listQueue()).toEqual([]);
  });

  it('does not create a removed idea again when its write is replayed', async () => {
    const { id, path, author } = await createIdea(server);
    await operator.delete(`/moderation/posts/idea/${id}`);

    await author.put(path, { text: id });

    expect((await author.get('/ideas', { searchText: id })).body.items).toEqual([]);
  });

  it('tells those who replied when a listing is removed', async () => {
    const { id, path } = await createListing(server);
    const { author } = await createOffer(server, path);

    await operator.delete(`/moderation/posts/carpool_listing/${id}`);

    expect(await listEmailSubjects(server, author)).toEqual(['Omar Siddiq’s carpool is cancelled']);
  });

  it('removes a carpool offer', async () => {
    const { owner, path } = await createListing(server);
    const { id } = await createOffer(server, path);

    await operator.delete(`/moderation/posts/carpool_offer/${id}`);

    expect((await owner.get(path)).body.offers).toEqual([]);
  });

  it('refuses the queue and its actions to other users', async () => {
    const { id, reporter } = await createReportedIdea();

    const responses = await Promise.all([
      reporter.get('/moderation/posts'),
      reporter.delete(`/moderation/posts/idea/${id}`),
      reporter.delete(`/moderation/posts/idea/${id}/reports`),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([403, 403, 403]);
  });
});

describe('blocks', () => {
  it('hides the blocked user’s ideas', async () => {
    const { id, author } = await createIdea(server);
    const user = await createUser(server);

    await user.put(`/me/blocks/${author.id}`);

    expect((await user.get('/ideas', { searchText: id })).body.items).toEqual([]);
  });

  it('stops the blocked user from replying to a listing', async () => {
    const { owner, path } = await createListing(server);
    const user = await createUser(server);

    await owner.put(`/me/blocks/${user.id}`);

    expect((await user.put(`${path}/offers/${randomUUID()}`, OFFER_INPUT)).status).toBe(404);
  });

  it('returns the seat that the two users had agreed', async () => {
    const { owner, path } = await createListing(server);
    const offer = await createOffer(server, path);
    await owner.put(`${offer.path}/status`, { status: 'accepted' });

    await offer.author.put(`/me/blocks/${owner.id}`);

    expect((await owner.get(path)).body).toMatchObject({ remainingSeatCount: 1, offers: [] });
  });

  it('lists the users who are still blocked', async () => {
    const [user, blocked, unblocked] = await Promise.all([1, 2, 3].map(() => createUser(server)));
    await user.put(`/me/blocks/${blocked.id}`);
    await user.put(`/me/blocks/${unblocked.id}`);

    await user.delete(`/me/blocks/${unblocked.id}`);

    expect((await user.get('/me/blocks')).body.items).toMatchObject([{ id: blocked.id }]);
  });

  it('refuses the user’s own id', async () => {
    const user = await createUser(server);

    expect((await user.put(`/me/blocks/${user.id}`)).body.error.code).toBe('CANNOT_BLOCK_SELF');
  });
});

describe('rate limit', () => {
  const IDEA = { text: 'A widget' };

  async function createUserAtLimit() {
    const user = await createUser(server);
    const paths = Array.from({ length: 5 }, () => `/ideas/${randomUUID()}`);
    await Promise.all(paths.map(path => user.put(path, IDEA).expect(204)));
    return { user, ideaPath: paths[0] };
  }

  it('refuses the sixth idea in an hour with a status that the write queue does not retry', async () => {
    const { user } = await createUserAtLimit();
    server.clock.advanceMinutes(20);

    const { status, body } = await user.put(`/ideas/${randomUUID()}`, IDEA);

    expect(status).toBe(409);
    expect(body.error).toMatchObject({
      code: 'POST_LIMIT_REACHED',
      details: { retryAfterMinutes: 40 },
    });
  });

  it('does not count a replay', async () => {
    const { user, ideaPath } = await createUserAtLimit();

    expect((await user.put(ideaPath, IDEA)).status).toBe(204);
  });

  it('counts a deleted post', async () => {
    const { user, ideaPath } = await createUserAtLimit();

    await user.delete(ideaPath);

    expect((await user.put(`/ideas/${randomUUID()}`, IDEA)).status).toBe(409);
  });

  it('accepts a post again after an hour', async () => {
    const { user } = await createUserAtLimit();

    server.clock.advanceMinutes(60);

    expect((await user.put(`/ideas/${randomUUID()}`, IDEA)).status).toBe(204);
  });
});
