import { buildInvitationUrl } from '@riwaq/core';
import { sendActionEmail } from '../../email/sendActionEmail';
import type { Job } from '../../jobs/jobQueue';
import { findUserByEmail, findUserById } from '../auth/userQueries';
import { findInvitationRecord } from './invitationQueries';
import {
  createConfirmationTexts,
  createInvitationTexts,
  createRedemptionTexts,
} from './teamEmailTexts';

type InvitationJob = Job<{ invitationId: string }>;

export const sendInvitationEmailJob: InvitationJob = {
  name: 'send_invitation_email',
  async run({ pool, mailer, publicUrl }, { invitationId }) {
    const invitation = await findInvitationRecord(pool, invitationId);
    if (!invitation?.email || invitation.status !== 'open') {
      return;
    }
    const { email, inviterId, code } = invitation;
    const invitee = await findUserByEmail(pool, email);
    const inviter = inviterId ? await findUserById(pool, inviterId) : undefined;
    const language = invitee?.language ?? inviter?.language ?? 'en';
    await sendActionEmail(
      mailer,
      { email, language },
      createInvitationTexts(invitation),
      buildInvitationUrl(publicUrl, code),
    );
  },
};

/** Tells the inviter that their shareable code waits for confirmation. */
export const sendRedemptionEmailJob: InvitationJob = {
  name: 'send_invitation_redemption_email',
  async run({ pool, mailer, publicUrl }, { invitationId }) {
    const invitation = await findInvitationRecord(pool, invitationId);
    const inviter = invitation?.inviterId && (await findUserById(pool, invitation.inviterId));
    if (inviter) {
      const url = `${publicUrl}/portal/${invitation.organizationId}/team?view=invitations`;
      await sendActionEmail(mailer, inviter, createRedemptionTexts(invitation), url);
    }
  },
};

export const sendConfirmationEmailJob: InvitationJob = {
  name: 'send_invitation_confirmation_email',
  async run({ pool, mailer, publicUrl }, { invitationId }) {
    const invitation = await findInvitationRecord(pool, invitationId);
    const redeemer = invitation?.redeemerId && (await findUserById(pool, invitation.redeemerId));
    if (redeemer) {
      await sendActionEmail(
        mailer,
        redeemer,
        createConfirmationTexts(invitation),
        `${publicUrl}/portal`,
      );
    }
  },
};
