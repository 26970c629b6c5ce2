import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';
import { DEV_SENDER_ADDRESS, DEV_TOKEN_SECRET } from '../../server/createDevContext';
import { LOOPBACK_ADDRESS } from '../../server/findFreePort';
import { TEST_START_TIME } from '../../standIn/fakeClock';

interface SpawnedProcess {
  /** Standard output and standard error so far. */
  getOutput(): string;
  sendSignal(signal: NodeJS.Signals): void;
  /** Null if a signal ended the process. */
  exitCode: Promise<number | null>;
}

export interface ServerProcess extends SpawnedProcess {
  apiUrl: string;
  /** Sends SIGKILL and waits for the exit. */
  killProcess(): Promise<void>;
}

/** Identifies the connections of server processes in pg_stat_activity. */
export const SERVER_APPLICATION_NAME = 'riwaq_server_process';

export async function waitUntil(isMet: () => boolean | Promise<boolean>): Promise<void> {
  await vi.waitUntil(isMet, { timeout: 50_000, interval: 20 });
}

export function spawnServer(
  settings: NodeJS.ProcessEnv,
  isoTime = TEST_START_TIME,
): SpawnedProcess {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/testing/server/fixedTimeServer.ts', isoTime],
    { env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json', ...settings } },
  );
  let output = '';
  child.stdout.on('data', chunk => (output += chunk));
  child.stderr.on('data', chunk => (output += chunk));
  return {
    getOutput: () => output,
    sendSignal: signal => child.kill(signal),
    exitCode: once(child, 'close').then(([exitCode]) => exitCode),
  };
}

export function createServerSettings(databaseUrl: string, smtpUrl: string): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    PGAPPNAME: SERVER_APPLICATION_NAME,
    PUBLIC_URL: 'https://riwaq.test',
    TOKEN_SECRET: DEV_TOKEN_SECRET,
    SMTP_URL: smtpUrl,
    EMAIL_FROM: DEV_SENDER_ADDRESS,
    HOST: LOOPBACK_ADDRESS,
    PORT: '0',
  };
}

/** Starts the production API and worker in a child process, on a free loopback port. */
export async function startServerProcess(
  databaseUrl: string,
  smtpUrl: string,
  isoTime?: string,
): Promise<ServerProcess> {
  const child = spawnServer(createServerSettings(databaseUrl, smtpUrl), isoTime);
  const findPort = (): string | undefined => /"port":(\d+)\}/.exec(child.getOutput())?.[1];
  async function killProcess(): Promise<void> {
    child.sendSignal('SIGKILL');
    await child.exitCode;
  }

  try {
    await waitUntil(() => findPort() !== undefined);
  } catch (cause) {
    await killProcess();
    throw new Error(`The server did not listen. Output: ${child.getOutput()}`, { cause });
  }
  return { ...child, killProcess, apiUrl: `http://${LOOPBACK_ADDRESS}:${findPort()}/api` };
}
