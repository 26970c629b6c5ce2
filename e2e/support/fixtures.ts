import { test as baseTest, expect } from '@playwright/test';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { TEST_LOGINS, TEST_PASSWORD } from '../../dev/seed/testLogins';
import { TEST_START_TIME } from '../../dev/standIn/fakeClock';

export { expect };

async function sendCommand(serverProcess, command) {
  serverProcess.send(command);
  const [reply] = await once(serverProcess, 'message');
  return reply;
}

/** Each test gets the real server on its own copy of the seed, with clocks at TEST_START_TIME. */
export const test = baseTest.extend({
  /** `development` serves the dev entry point, with its fakes and the developer menu. */
  webBuild: ['production', { scope: 'worker', option: true }],

  serverProcess: [
    async ({ webBuild }, use) => {
      const serverArguments = [
        process.env.TEMPLATE_DATABASE_URL,
        path.resolve('build/web', webBuild),
      ];
      const serverProcess = fork('dev/testing/server/browserTestServer.ts', serverArguments, {
        execArgv: ['--import', 'tsx'],
        env: { ...process.env, TSX_TSCONFIG_PATH: 'server/tsconfig.json' },
      });
      await use(serverProcess);
      serverProcess.disconnect();
    },
    { scope: 'worker' },
  ],

  async baseURL({ serverProcess }, use) {
    await use(await sendCommand(serverProcess, 'start'));
    await sendCommand(serverProcess, 'stop');
  },

  async context({ context }, use) {
    context.on('weberror', webError => console.error(webError.error()));
    await context.clock.setSystemTime(TEST_START_TIME);
    await use(context);
  },

  async server({ request }, use) {
    const callControl = async (name, data) =>
      (await request.post(`/test/${name}`, { data, failOnStatusCode: true })).json();
    await use({
      callControl,
      setTime: isoTime => callControl('clock', { isoTime }),
      runJob: name => callControl('job', { name }),
      runSql: (sql, values) => callControl('sql', { sql, values }),
      listEmails: async recipient =>
        (await callControl('emails')).filter(email => email.to === recipient),
      listPushes: email => callControl('pushes', { email }),
    });
  },

  /** A page with its own storage and cookies, for a second user. */
  async secondPage({ browser }, use) {
    const context = await browser.newContext();
    await context.clock.setSystemTime(TEST_START_TIME);
    await use(await context.newPage());
    await context.close();
  },
});

/** `login` is a key of TEST_LOGINS, or the email of any other seeded user. */
export async function signIn(page, login, nextPath = '/') {
  await page.goto(`/sign-in?next=${encodeURIComponent(nextPath)}`);
  await page.getByRole('textbox', { name: 'Email' }).fill(TEST_LOGINS[login]?.email ?? login);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).not.toHaveURL(/\/sign-in/);
}

export async function signUp(page, email) {
  await page.goto('/sign-up');
  await page.getByRole('textbox', { name: 'Name' }).fill('Nadia Osman');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/');
}

/** Waits for an email to `recipient` and returns the first link in the newest one. */
export async function readEmailedLink(server, recipient) {
  await expect.poll(() => server.listEmails(recipient)).not.toEqual([]);
  return (await server.listEmails(recipient)).at(-1).text.match(/http\S+/)[0];
}

/** Screens lower in the stack stay in the page, hidden, and getByText alone would match them. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}
