import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { findFreePort, LOOPBACK_ADDRESS } from '../../server/findFreePort';

interface CaughtEmail {
  to: string;
  subject: string;
  text: string;
}

export interface SmtpCatcher {
  smtpUrl: string;
  emails: CaughtEmail[];
  /** Runs after each email is caught, before its sender gets the reply. */
  onEmail?: () => Promise<void>;
  /** While set, every recipient is refused with this reply. */
  recipientRefusal?: { responseCode: number; message: string };
  /** Listens on the same port each time. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

export async function createSmtpCatcher(): Promise<SmtpCatcher> {
  const port = await findFreePort();
  const emails: CaughtEmail[] = [];
  let server: SMTPServer;

  const catcher: SmtpCatcher = {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${port}`,
    emails,
    start() {
      server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        onRcptTo(_address, _session, onDone) {
          onDone(catcher.recipientRefusal && Object.assign(new Error(), catcher.recipientRefusal));
        },
        onData(stream, { envelope }, onDone) {
          simpleParser(stream).then(async ({ subject = '', text = '' }) => {
            emails.push(...envelope.rcptTo.map(({ address }) => ({ to: address, subject, text })));
            await catcher.onEmail?.();
            onDone();
          }, onDone);
        },
      });
      // A sender that is killed resets its connections.
      server.on('error', () => undefined);
      return new Promise(resolve => server.listen(port, LOOPBACK_ADDRESS, resolve));
    },
    stop: () => new Promise(resolve => server.close(resolve)),
  };
  return catcher;
}
