import { toFieldIssue, type ApiErrorBody, type ApiErrorDetails } from '@riwaq/core';
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';
import { ZodError } from 'zod';

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

interface StandInRequest {
  method: string;
  path: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  accessToken: string | undefined;
}

/** Returns the response body. Throws a StandInError, or a ZodError from a `core` schema, to refuse. */
type StandInHandler = (request: StandInRequest) => unknown;

export class StandInError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(`Stand-in refusal: ${status} ${code}`);
  }
}

/** The API in memory, for component tests. It holds fixtures and no business rule. */
export interface StandInServer {
  adapter: AxiosAdapter;
  /** A later handler for the same route takes precedence. */
  addRoute(method: Method, pathPattern: string, handler: StandInHandler): void;
  listRequests(method: Method, pathPattern: string): StandInRequest[];
}

function matchPath(pathPattern: string, path: string): Record<string, string> | undefined {
  const match = new RegExp(`^${pathPattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path);
  return match ? { ...match.groups } : undefined;
}

function toAxiosError(cause: unknown, config: InternalAxiosRequestConfig): unknown {
  const error =
    cause instanceof ZodError
      ? new StandInError(400, 'VALIDATION_FAILED', { issues: cause.issues.map(toFieldIssue) })
      : cause;
  if (!(error instanceof StandInError)) {
    return error;
  }
  const { status, code, message, details } = error;
  const data: ApiErrorBody = { error: { code, message, details } };
  return new AxiosError(message, AxiosError.ERR_BAD_RESPONSE, config, undefined, {
    status,
    statusText: code,
    data,
    headers: {},
    config,
  });
}

export function createStandInServer(): StandInServer {
  const routes: { method: Method; pathPattern: string; handler: StandInHandler }[] = [];
  const requests: StandInRequest[] = [];

  function handleRequest(config: InternalAxiosRequestConfig): unknown {
    const method = config.method?.toUpperCase() ?? 'GET';
    const path = config.url ?? '';
    const route = routes.find(
      candidate => candidate.method === method && matchPath(candidate.pathPattern, path),
    );
    if (!route) {
      throw new StandInError(404, 'NOT_FOUND');
    }
    const request: StandInRequest = {
      method,
      path,
      params: matchPath(route.pathPattern, path) ?? {},
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      accessToken: config.headers.Authorization?.toString().replace('Bearer ', ''),
    };
    requests.push(request);
    return route.handler(request);
  }

  return {
    addRoute: (method, pathPattern, handler) => routes.unshift({ method, pathPattern, handler }),
    listRequests: (method, pathPattern) =>
      requests.filter(request => request.method === method && matchPath(pathPattern, request.path)),
    async adapter(config) {
      try {
        return {
          status: 200,
          statusText: 'OK',
          data: JSON.stringify(await handleRequest(config)) ?? '',
          headers: {},
          config,
        };
      } catch (error) {
        throw toAxiosError(error, config);
      }
    },
  };
}
