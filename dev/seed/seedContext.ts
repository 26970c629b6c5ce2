import type { CalendarDate } from '@riwaq/core';
import type { PoolClient } from 'pg';

export interface SeedContext {
  client: PoolClient;
  now: Date;
  /** In London, where the seeded home mosque and school are. */
  today: CalendarDate;
  /** The hash of TEST_PASSWORD. */
  passwordHash: string;
}
