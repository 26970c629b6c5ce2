// Opens every route with the real API's answers, so that a new route needs no fixtures here.
import { API_BASE_PATH, AUTH_PATHS } from '@riwaq/core';
import { render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { Pressable, ScrollView, View } from 'react-native';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { buildUser } from '../../dev/standIn/accountFixtures';
import { createTestApp } from '../../dev/testing/app/createTestApp';
import { listPhoneFaults } from '../../dev/testing/app/listPhoneFaults';
import { ROUTE_SAMPLES } from '../../e2e/support/routeSamples';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { ROUTES } from './routes';
import { RouteScreen } from './RouteScreen';

const ERROR_TITLE_PATTERN = /^(Not allowed for your role|Something went wrong)$/;

const VISITS = Object.entries(ROUTE_SAMPLES).flatMap(([name, { path, logins }]) =>
  (name === 'Portal' ? logins : logins.slice(0, 1)).map(login => ({
    name,
    path,
    // The sign-in screens are the same for a member.
    login: login === 'guest' ? 'member' : login,
  })),
);

const tokensByLogin = {};
let serverProcess;
let server;

beforeAll(async () => {
  serverProcess = fork('dev/testing/server/seededApiServer.ts', {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
  });
  [server] = await once(serverProcess, 'message');
});

afterAll(async () => {
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
});

afterEach(() => console.error.mockRestore?.());

async function signIn(login) {
  const response = await axios.post(server.serverUrl + API_BASE_PATH + AUTH_PATHS.signIn, {
    email: TEST_LOGINS[login].email,
    password: TEST_PASSWORD,
  });
  return response.data;
}

/** Resolves once the screen has loaded, to the URL of each request that failed. */
async function openRoute(path, login) {
  const { services, openPath } = createTestApp({ user: buildUser(TEST_LOGINS[login]) });
  const failedUrls = [];
  let pendingRequestCount = 0;
  services.serverUrl = server.serverUrl;
  services.httpAdapter = config => {
    pendingRequestCount += 1;
    const response = axios.getAdapter('fetch')({ ...config, timeout: 0 });
    response.catch(() => failedUrls.push(config.url)).finally(() => (pendingRequestCount -= 1));
    return response;
  };
  tokensByLogin[login] ??= await signIn(login);
  await services.tokenStorage.writeTokens(tokensByLogin[login]);

  await openPath(path);
  await waitFor(() => {
    expect(pendingRequestCount).toBe(0);
    expect(screen.queryAllByLabelText(/^Loading/).length).toBe(0);
    expect(screen.UNSAFE_queryAllByType(ScreenFrame).length).toBe(1);
  });
  return failedUrls;
}

it('has a sample of every route', () => {
  expect(Object.keys(ROUTE_SAMPLES).sort()).toEqual(Object.keys(ROUTES).sort());
});

it.each(VISITS)('renders $name for $login', async ({ name, path, login }) => {
  const logError = jest.spyOn(console, 'error');

  const failedUrls = await openRoute(path, login);
  const outcome = {
    name: screen.UNSAFE_getByType(RouteScreen.type).props.definition.name,
    failedUrls,
    errorTitleCount: screen.queryAllByText(ERROR_TITLE_PATTERN).length,
    loggedErrors: logError.mock.calls,
    phoneFaults: [screen.toJSON()].flat().flatMap(node => listPhoneFaults(node)),
  };

  expect(outcome).toEqual({
    name,
    // The visit has no emailed token.
    failedUrls: name === 'VerifyEmail' ? [AUTH_PATHS.verifyEmail] : [],
    errorTitleCount: 0,
    loggedErrors: [],
    phoneFaults: [],
  });
});

it.each([
  ['text outside Text', <View>0</View>],
  [
    'a button inside a button',
    <Pressable>
      <Pressable />
    </Pressable>,
  ],
  [
    'nested scroll views',
    <ScrollView>
      <ScrollView />
    </ScrollView>,
  ],
])('detects %s as a phone fault', (_description, element) => {
  expect(listPhoneFaults(render(element).toJSON())).toHaveLength(1);
});
