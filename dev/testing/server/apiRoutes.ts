import { randomUUID } from 'node:crypto';
import { createApiRouter } from '../../../server/src/createApp';
import type { TestClient, TestServer } from './testServer';

export interface ApiRoute {
  /** As in `GET /me`. */
  name: string;
  method: keyof TestClient;
  pattern: string;
}

export const ORGANIZATION_PATTERN = '/organizations/:organizationId';

const SAMPLE_PARAMETERS: Record<string, string> = {
  channel: 'email',
  date: '2027-01-07',
  prayer: 'fajr',
  role: 'parent',
  startDate: '2027-01-07',
};

/** Every route that the server registers under /api, in order of registration. */
export function listApiRoutes({ context }: TestServer): ApiRoute[] {
  return createApiRouter(context).stack.flatMap(({ route, name }) => {
    if (name === 'router') {
      throw new Error('listApiRoutes cannot list the routes of a nested router');
    }
    const methods = new Set(route?.stack.map(layer => layer.method as ApiRoute['method']));
    const pattern = String(route?.path);
    return [...methods].map(method => ({
      name: `${method.toUpperCase()} ${pattern}`,
      method,
      pattern,
    }));
  });
}

/** Inserts `parameters` without URL-encoding. A missing one gets a sample value or a new UUID. */
export function buildSamplePath({ pattern }: ApiRoute, parameters: Record<string, string>): string {
  return pattern.replace(
    /:(\w+)/g,
    (_segment, name: string) => parameters[name] ?? SAMPLE_PARAMETERS[name] ?? randomUUID(),
  );
}
