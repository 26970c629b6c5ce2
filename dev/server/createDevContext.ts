import { createLogger } from '../../server/src/createLogger';
import { createPool } from '../../server/src/database/pool';
import type { ServerContext } from '../../server/src/serverContext';
import { createFakePushGateway, type FakePushGateway } from './fakePushGateway';
import { fakeStoreClient } from './fakeStoreClient';

export interface DevContext extends ServerContext {
  pushGateway: FakePushGateway;
}

export const DEV_TOKEN_SECRET = 'development-secret-not-for-production';
export const DEV_SENDER_ADDRESS = 'notices@riwaq.test';

/** The context of the dev server and of tests, with fakes in place of outside services. */
export function createDevContext(
  databaseUrl: string,
  options: Pick<ServerContext, 'clock' | 'mailer' | 'publicUrl'>,
): DevContext {
  const logger = createLogger('error');
  const pool = createPool(databaseUrl, logger);
  return {
    ...options,
    logger,
    pool,
    pushGateway: createFakePushGateway(pool),
    storeClients: { app_store: fakeStoreClient },
    tokenSecret: DEV_TOKEN_SECRET,
    trustedProxyCount: 0,
  };
}
