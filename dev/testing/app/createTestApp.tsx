import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../../src/App';
import {
  addAccountRoutes,
  buildOrganization,
  buildUser,
  type AccountFixtures,
} from '../../standIn/accountFixtures';
import { createStandInServer, type StandInServer } from '../../standIn/standInServer';
import { createTestServices, type TestServices } from './createTestServices';

export interface TestApp {
  server: StandInServer;
  services: TestServices;
  /** Renders the whole app at `path`. Unmount and call it again to restart on the same storage. */
  openPath(path: string): Promise<void>;
}

/** Signed in as `user` unless `isGuest` is set. Add stand-in routes, then call openPath. */
export function createTestApp({
  user = buildUser(),
  organizations = [buildOrganization()],
  followedIds = [],
  isGuest = false,
}: Partial<AccountFixtures> & { isGuest?: boolean } = {}): TestApp {
  const server = createStandInServer();
  const services = createTestServices(server);
  addAccountRoutes(server, { user, organizations, followedIds });

  return {
    server,
    services,
    async openPath(path) {
      if (!isGuest && (await services.storage.getItem('state.session')) === null) {
        await services.storage.setItem('state.session', JSON.stringify({ userId: user.id }));
      }
      Linking.getInitialURL = async () => services.serverUrl + path;
      render(<App services={services} />);
    },
  };
}
