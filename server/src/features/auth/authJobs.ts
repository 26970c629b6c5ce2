import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_HOUR } from '@riwaq/core';
import { sendActionEmail } from '../../email/sendActionEmail';
import type { Job } from '../../jobs/jobQueue';
import { ACCOUNT_EMAIL_TEXTS } from './accountEmailTexts';
import { generateToken, hashToken } from './opaqueTokens';
import { deleteExpiredAuthRecords, insertEmailToken, type EmailTokenPurpose } from './tokenQueries';
import { findUserByEmail } from './userQueries';

const EMAIL_LINKS: Record<EmailTokenPurpose, { path: string; lifetimeMs: number }> = {
  verify_email: { path: '/verify-email', lifetimeMs: 3 * MILLISECONDS_PER_DAY },
  reset_password: { path: '/reset-password', lifetimeMs: MILLISECONDS_PER_HOUR },
};

/**
 * The job looks the account up and creates the token, so the request takes the same time for an
 * unknown address and the queue stores no token.
 */
export const sendAccountEmailJob: Job<{ email: string; purpose: EmailTokenPurpose }> = {
  name: 'send_account_email',
  priority: 'interactive',
  async run({ pool, clock, mailer, publicUrl }, { email, purpose }) {
    const user = await findUserByEmail(pool, email);
    if (!user) {
      return;
    }
    const { path, lifetimeMs } = EMAIL_LINKS[purpose];
    const token = generateToken();
    const expiresAt = new Date(clock.getNow().getTime() + lifetimeMs);
    await insertEmailToken(pool, { tokenHash: hashToken(token), email, purpose, expiresAt });
    const url = `${publicUrl}${path}?token=${token}`;
    await sendActionEmail(mailer, user, ACCOUNT_EMAIL_TEXTS[purpose], url);
  },
};

export const deleteExpiredAuthRecordsJob: Job = {
  name: 'delete_expired_auth_records',
  schedule: '17 * * * *',
  run: ({ pool, clock }) => deleteExpiredAuthRecords(pool, clock.getNow()),
};
