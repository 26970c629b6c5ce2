import { inject } from 'vitest';
import { createLogger } from '../createLogger';
import { closePool, createPool } from './pool';

it('finishes a waiting statement before closing', async () => {
  const databaseUrl = new URL('/postgres', inject('templateDatabaseUrl'));
  const pool = createPool(databaseUrl.href, createLogger('error'));
  await pool.query('SELECT 1');
  const waitingQuery = pool.query('SELECT 2 AS value');

  await closePool(pool);

  expect((await waitingQuery).rows).toEqual([{ value: 2 }]);
});
