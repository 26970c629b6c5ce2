import { createLogger } from '../../server/src/createLogger';
import { createPool } from '../../server/src/database/pool';
import type { ServerContext } from '../../server/src/serverContext';

export type DevContext = ServerContext;

export const DEV_TOKEN_SECRET = 'development-secret-not-for-production';
export const DEV_SENDER_ADDRESS = 'notices@riwaq.test';

/** The context of the dev server and of tests, with fakes in place of outside services. */
export function createDevContext(
  databaseUrl: string,
  options: Pick<ServerContext, 'clock' | 'mailer' | 'publicUrl'>,
): DevContext {
  const logger = createLogger('error');
  return {
    ...options,
    logger,
    pool: createPool(databaseUrl, logger),
    tokenSecret: DEV_TOKEN_SECRET,
    trustedProxyCount: 0,
  };
}
