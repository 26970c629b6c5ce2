import nodemailer from 'nodemailer';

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

/** A 5xx reply to AUTH or MAIL FROM is a fault in the settings, not in this email. */
function isPermanentRejection(error: unknown): boolean {
  const { responseCode = 0, command } = error as { responseCode?: number; command?: string };
  return responseCode >= 500 && (command === 'RCPT TO' || command === 'DATA');
}

export function createSmtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const pooledUrl = new URL(smtpUrl);
  pooledUrl.searchParams.set('pool', 'true');
  const transport = nodemailer.createTransport(pooledUrl.href);

  return {
    async sendEmail({ senderName = 'Riwaq', ...email }) {
      try {
        await transport.sendMail({ ...email, from: { name: senderName, address: fromAddress } });
        return 'sent';
      } catch (error) {
        if (isPermanentRejection(error)) {
          return 'rejected';
        }
        throw error;
      }
    },
    close: () => transport.close(),
  };
}
