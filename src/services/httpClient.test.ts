import { AxiosError } from 'axios';
import { createStandInServer, StandInError } from '../../dev/standIn/standInServer';
import { createTestServices } from '../../dev/testing/app/createTestServices';
import { createHttpClient } from './httpClient';

async function createClientWithExpiredToken(
  handleRefresh = () => ({ userId: 'user', accessToken: 'fresh' }),
) {
  const server = createStandInServer();
  server.addRoute('POST', '/auth/refresh', handleRefresh);
  server.addRoute('GET', '/me', ({ accessToken }) =>
    accessToken === 'fresh'
      ? { id: 'user' }
      : Promise.reject(new StandInError(401, 'UNAUTHENTICATED')),
  );
  const services = createTestServices(server);
  await services.tokenStorage.writeTokens({ userId: 'user', accessToken: 'expired' });
  const onSessionExpired = jest.fn();
  const client = createHttpClient({
    services,
    getUserId: () => 'user',
    onSessionExpired,
    onReachabilityChange: jest.fn(),
  });
  return { server, onSessionExpired, requestUser: () => client.sendRequest({ url: '/me' }) };
}

it('refreshes after a 401 and repeats the request', async () => {
  const { requestUser } = await createClientWithExpiredToken();

  expect(await requestUser()).toEqual({ id: 'user' });
});

it('shares one refresh between concurrent requests', async () => {
  const { server, requestUser } = await createClientWithExpiredToken();

  await Promise.all([requestUser(), requestUser(), requestUser()]);

  expect(server.listRequests('POST', '/auth/refresh')).toHaveLength(1);
});

it('ends the session when the refresh is refused', async () => {
  const { onSessionExpired, requestUser } = await createClientWithExpiredToken(() =>
    Promise.reject(new StandInError(401, 'UNAUTHENTICATED')),
  );

  await expect(requestUser()).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it('ends the session when the refresh returns another user', async () => {
  const { onSessionExpired, requestUser } = await createClientWithExpiredToken(() => ({
    userId: 'other',
    accessToken: 'fresh',
  }));

  await expect(requestUser()).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it.each([
  [AxiosError.ERR_NETWORK, 'NETWORK_ERROR'],
  [AxiosError.ETIMEDOUT, 'TIMEOUT'],
])('keeps the session when the refresh fails with %s', async (axiosCode, expectedCode) => {
  const { onSessionExpired, requestUser } = await createClientWithExpiredToken(() =>
    Promise.reject(new AxiosError('Request failed', axiosCode)),
  );

  await expect(requestUser()).rejects.toMatchObject({ code: expectedCode });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

it('reads the error code of a refused file request', async () => {
  const data = new Blob([JSON.stringify({ error: { code: 'REPORT_TOO_LARGE' } })]);
  const error = new AxiosError('Bad request', 'ERR_BAD_REQUEST', {}, {}, { status: 400, data });
  const server = createStandInServer();
  server.addRoute('GET', '/report', () => Promise.reject(error));
  const client = createHttpClient({
    services: createTestServices(server),
    getUserId: () => null,
    onSessionExpired: jest.fn(),
    onReachabilityChange: jest.fn(),
  });

  const request = client.sendRequest({ url: '/report', responseType: 'blob' });

  await expect(request).rejects.toMatchObject({ code: 'REPORT_TOO_LARGE' });
});
