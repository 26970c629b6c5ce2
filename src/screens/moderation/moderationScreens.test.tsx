import { IDEA_PATHS, MODERATION_PATHS, postReportSchema } from '@riwaq/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import {
  buildIdea,
  buildLastPage,
  buildReportedPost,
  OTHER_USER,
} from '../../../dev/standIn/communityFixtures';
import { TEST_START_TIME } from '../../../dev/standIn/fakeClock';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

/** `listPath` answers with `item` until the write to `writePath` arrives, and then with nothing. */
function addRemovableItem(server, listPath, item, [method, writePath]) {
  server.addRoute('GET', listPath, () => buildLastPage(item));
  server.addRoute(
    method,
    writePath,
    () => void server.addRoute('GET', listPath, () => buildLastPage()),
  );
}

it('reports a post with a reason', async () => {
  const { server, openPath } = createTestApp();
  server.addRoute('GET', IDEA_PATHS.list, () => buildLastPage(buildIdea()));
  server.addRoute('PUT', MODERATION_PATHS.report, ({ body }) => void postReportSchema.parse(body));
  await openPath('/ideas');
  fireEvent.press(await screen.findByLabelText('Report or block Omar Siddiq'));
  fireEvent.press(await screen.findByText('Report this post'));

  fireEvent.press(await screen.findByText('Spam or a scam'));
  fireEvent.press(screen.getByText('Send report'));

  await screen.findByText('Thank you. We’ll review this post.');
  expect(server.listRequests('PUT', MODERATION_PATHS.report)).toMatchObject([
    { params: { postType: 'idea' }, body: { reason: 'spam' } },
  ]);
});

it('refreshes the ideas after their author is blocked', async () => {
  const { server, openPath } = createTestApp();
  addRemovableItem(server, IDEA_PATHS.list, buildIdea(), ['PUT', MODERATION_PATHS.block]);
  await openPath('/ideas');
  fireEvent.press(await screen.findByLabelText('Report or block Omar Siddiq'));

  fireEvent.press(await screen.findByText('Block Omar Siddiq'));
  fireEvent.press(await screen.findByText('Block'));

  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
});

it('unblocks a user', async () => {
  const { server, openPath } = createTestApp();
  const blockedUser = { ...OTHER_USER, blockedAt: TEST_START_TIME };
  addRemovableItem(server, MODERATION_PATHS.blocks, blockedUser, [
    'DELETE',
    MODERATION_PATHS.block,
  ]);
  await openPath('/account/blocked');

  fireEvent.press(await screen.findByText('Unblock'));

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
});

it('lets an operator remove a reported post', async () => {
  const { server, openPath } = createTestApp({ user: buildUser({ isOperator: true }) });
  addRemovableItem(server, MODERATION_PATHS.queue, buildReportedPost(), [
    'DELETE',
    MODERATION_PATHS.post,
  ]);
  await openPath('/operator?view=report');

  fireEvent.press(await screen.findByText('Remove post'));
  fireEvent.press(await screen.findByText('Remove'));

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
});
