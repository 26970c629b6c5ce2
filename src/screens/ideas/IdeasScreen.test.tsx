import { IDEA_PATHS } from '@riwaq/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildUser } from '../../../dev/standIn/accountFixtures';
import { buildIdea, buildLastPage } from '../../../dev/standIn/communityFixtures';
import { StandInError } from '../../../dev/standIn/standInServer';
import { createTestApp } from '../../../dev/testing/app/createTestApp';

async function openIdeas(user = buildUser()) {
  const { server, openPath } = createTestApp({ user });
  server.addRoute('GET', IDEA_PATHS.list, () => buildLastPage(buildIdea()));
  await openPath('/ideas');
  return server;
}

async function postIdea(text) {
  fireEvent.press(await screen.findByLabelText('Share an idea'));
  fireEvent.changeText(await screen.findByLabelText('What would make Riwaq better?'), text);
  fireEvent.press(screen.getByText('Post idea'));
}

it('restores the count when the server refuses a vote', async () => {
  await openIdeas();

  fireEvent.press(await screen.findByText('7'));

  await screen.findByText('It may have been removed, or the link is out of date.');
  expect(screen.getByText('7')).toBeOnTheScreen();
});

it('keeps the text of an idea that exceeds the rate limit', async () => {
  const server = await openIdeas();
  server.addRoute('PUT', IDEA_PATHS.idea, () => {
    throw new StandInError(409, 'POST_LIMIT_REACHED', { retryAfterMinutes: 40 });
  });

  await postIdea('A rota');

  await screen.findByText(/Try again in 40 min/);
  expect(screen.getByDisplayValue('A rota')).toBeOnTheScreen();
});

it('shows the user’s own ideas after they post one', async () => {
  const server = await openIdeas();
  server.addRoute('PUT', IDEA_PATHS.idea, () => undefined);

  await postIdea('A rota');

  expect(await screen.findByRole('tab', { name: 'Mine', selected: true })).toBeOnTheScreen();
});

it('removes an idea whose deletion is waiting to be sent', async () => {
  const { server, services, openPath } = createTestApp();
  const idea = buildIdea({ authorId: buildUser().id });
  server.addRoute('GET', IDEA_PATHS.list, () => buildLastPage(idea));
  await openPath('/ideas');
  fireEvent.press(await screen.findByLabelText('Delete your idea'));
  act(() => services.connectivity.setConnected(false));

  fireEvent.press(await screen.findByText('Delete'));

  expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
});

it('lets an operator set the status', async () => {
  const server = await openIdeas(buildUser({ isOperator: true }));
  server.addRoute('PUT', IDEA_PATHS.status, () => undefined);
  fireEvent.press(await screen.findByLabelText('Change status'));

  fireEvent.press(screen.getByRole('radio', { name: /Planned/ }));

  await screen.findByText('Moved to Planned');
  expect(server.listRequests('PUT', IDEA_PATHS.status)).toMatchObject([
    { body: { status: 'planned' } },
  ]);
});
