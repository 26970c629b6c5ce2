import nodemailer from 'nodemailer';
import type { Logger } from 'pino';

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The display name in the From header. Defaults to Riwaq. */
  senderName?: string;
  headers?: Record<string, string>;
}

export interface Mailer {
  /** Resolves to `rejected` on a permanent refusal. Throws when a retry could succeed. */
  sendEmail(email: Email): Promise<'sent' | 'rejected'>;
  close(): void;
}

interface SmtpError {
  command?: string;
  response?: string;
  responseCode?: number;
}

/** "530 Authentication required", or a policy status such as "554 5.7.1 Relay access denied". */
const ACCESS_DENIED_PATTERN = /^(530|\d{3}[ -]5\.7\.)/;

/** A 5xx reply that refuses the sender is a fault in the settings, not in this email. */
function isPermanentRejection({ command, response = '', responseCode = 0 }: SmtpError): boolean {
  const isRecipientRefused = command === 'RCPT TO' && !ACCESS_DENIED_PATTERN.test(response);
  return responseCode >= 500 && (isRecipientRefused || command === 'DATA');
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string, logger: Logger): Mailer {
  const pooledUrl = new URL(smtpUrl);
  pooledUrl.searchParams.set('pool', 'true');
  const transport = nodemailer.createTransport(pooledUrl.href);

  return {
    async sendEmail({ senderName = 'Riwaq', ...email }) {
      try {
        await transport.sendMail({ ...email, from: { name: senderName, address: fromAddress } });
        return 'sent';
      } catch (error) {
        if (isPermanentRejection(error as SmtpError)) {
          logger.warn({ error }, 'Email rejected by the mail server');
          return 'rejected';
        }
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
