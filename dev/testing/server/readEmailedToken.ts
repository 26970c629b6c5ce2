import type { TestServer } from './testServer';

/** Sends the queued emails, and returns the link token in the latest one to `recipient`. */
export async function readEmailedToken(server: TestServer, recipient: string): Promise<string> {
  await server.runQueuedJobs();
  const latestEmail = server.listEmails(recipient).at(-1);
  const token = latestEmail?.text.match(/token=(\S+)/)?.[1];
  if (!token) {
    throw new Error(`The latest email to ${recipient} is missing or has no token`);
  }
  return token;
}
