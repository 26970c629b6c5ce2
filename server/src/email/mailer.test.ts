import { createSmtpCatcher } from '../../../dev/testing/server/smtpCatcher';
import { createSmtpMailer } from './mailer';

const EMAIL = { to: 'huda@example.org', subject: 'Notice', text: 'Salam', html: 'Salam' };
const UNKNOWN_USER = { responseCode: 550, message: '5.1.1 Unknown user' };

async function sendRefusedEmail(recipientRefusal, logger = { warn: vi.fn() }) {
  const catcher = Object.assign(await createSmtpCatcher(), { recipientRefusal });
  const mailer = createSmtpMailer(catcher.smtpUrl, 'notices@riwaq.test', logger);
  onTestFinished(() => catcher.stop());
  onTestFinished(() => mailer.close());
  await catcher.start();
  return mailer.sendEmail(EMAIL);
}

it('reports an unknown recipient as rejected', async () => {
  expect(await sendRefusedEmail(UNKNOWN_USER)).toBe('rejected');
});

it('logs the reason for a rejection', async () => {
  const logger = { warn: vi.fn() };

  await sendRefusedEmail(UNKNOWN_USER, logger);

  expect(logger.warn.mock.calls[0][0].error.message).toContain('550 5.1.1 Unknown user');
});

it.each([
  [530, 'Authentication required'],
  [554, '5.7.1 Relay access denied'],
  [451, '4.3.0 Try again later'],
])('throws for %i %s, so that the email is retried', async (responseCode, message) => {
  await expect(sendRefusedEmail({ responseCode, message })).rejects.toThrow(message);
});
