import type { Clock } from '@riwaq/core';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { StoreClients } from './billing/storeClient';
import type { Mailer } from './email/mailer';
import type { PushGateway } from './push/pushGateway';

/** Everything that routes and jobs take from outside. An entry point constructs it. */
export interface ServerContext {
  pool: Pool;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  /** Null while no push provider is set up. See docs/messages.md. */
  pushGateway: PushGateway | null;
  /** The origin at which users reach the server, with no trailing slash. */
  publicUrl: string;
  storeClients: StoreClients;
  tokenSecret: string;
  /** How many reverse proxies in front of the server append to X-Forwarded-For. */
  trustedProxyCount: number;
}
