import { createUser } from '../../../../dev/testing/server/builders';
import { createIdea } from '../../../../dev/testing/server/communityBuilders';
import { setUpTestServer } from '../../../../dev/testing/server/testServer';

const server = setUpTestServer();

beforeEach(() => server.pool.query('DELETE FROM ideas'));

async function listIdeas(user, filter = {}) {
  return (await user.get('/ideas', filter).expect(200)).body.items;
}

it('counts a replayed vote once', async () => {
  const { path, author } = await createIdea(server);

  await Promise.all([author.put(`${path}/vote`), author.put(`${path}/vote`)]);

  expect(await listIdeas(author)).toMatchObject([{ voteCount: 1, hasVoted: true }]);
});

it('removes one vote when the removal is replayed', async () => {
  const { path, author } = await createIdea(server);
  const voter = await createUser(server);
  await Promise.all([author.put(`${path}/vote`), voter.put(`${path}/vote`)]);

  await voter.delete(`${path}/vote`);
  await voter.delete(`${path}/vote`);

  expect(await listIdeas(voter)).toMatchObject([{ voteCount: 1, hasVoted: false }]);
});

it('drops the vote of a deleted account', async () => {
  const { path, author } = await createIdea(server);
  const voter = await createUser(server);
  await voter.put(`${path}/vote`);

  await server.pool.query('DELETE FROM users WHERE id = $1', [voter.id]);

  expect(await listIdeas(author)).toMatchObject([{ voteCount: 0 }]);
});

it('lists the most voted idea before a newer one', async () => {
  const older = await createIdea(server);
  server.clock.advanceMinutes(1);
  const newer = await createIdea(server);

  await newer.author.put(`${older.path}/vote`);

  expect(await listIdeas(older.author)).toMatchObject([{ id: older.id }, { id: newer.id }]);
});

it('pages through ideas with equal votes', async () => {
  const [{ author }] = await Promise.all(Array.from({ length: 32 }, () => createIdea(server)));
  const { nextCursor } = (await author.get('/ideas')).body;

  expect(await listIdeas(author, { cursor: nextCursor })).toHaveLength(2);
});

it('finds an idea by its words', async () => {
  const { id, path, author } = await createIdea(server);
  await createIdea(server);
  await author.put(path, { text: 'A Ramadan countdown' });

  expect(await listIdeas(author, { searchText: 'countdown ramadan' })).toMatchObject([{ id }]);
});

it('lists only the user’s ideas as their own', async () => {
  const { id, author } = await createIdea(server);
  await createIdea(server);

  expect(await listIdeas(author, { listName: 'own' })).toMatchObject([{ id }]);
});

it('lets an operator set the status', async () => {
  const { id, path } = await createIdea(server);
  const operator = await createUser(server, { is_operator: true });

  await operator.put(`${path}/status`, { status: 'planned' });

  expect(await listIdeas(operator, { listName: 'planned' })).toMatchObject([{ id }]);
});

it('refuses a status from the author', async () => {
  const { path, author } = await createIdea(server);

  expect((await author.put(`${path}/status`, { status: 'done' })).status).toBe(403);
});

it('refuses an edit once another user has voted', async () => {
  const { path, author } = await createIdea(server);
  await (await createUser(server)).put(`${path}/vote`);

  expect((await author.put(path, { text: 'Other' })).body.error.code).toBe('IDEA_NOT_EDITABLE');
});

it('lets no other user edit or delete an idea', async () => {
  const { id, path } = await createIdea(server);
  const user = await createUser(server);

  await user.put(path, { text: 'Other' });
  await user.delete(path);

  expect(await listIdeas(user)).toMatchObject([{ text: id }]);
});
