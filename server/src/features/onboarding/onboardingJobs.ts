import type { ListingStatusChange } from '@riwaq/core';
import { sendActionEmail } from '../../email/sendActionEmail';
import type { Job } from '../../jobs/jobQueue';
import { findUserById } from '../auth/userQueries';
import { findListingRequest } from './listingRequestQueries';
import {
  createApprovalTexts,
  createListingStatusTexts,
  createRejectionTexts,
} from './onboardingEmailTexts';

interface ListingStatusEmail {
  adminId: string;
  organizationName: string;
  change: ListingStatusChange;
}

export const sendDecisionEmailJob: Job<{ requestId: string }> = {
  name: 'send_listing_decision_email',
  async run({ pool, mailer, publicUrl }, { requestId }) {
    const request = await findListingRequest(pool, requestId);
    const applicant = request && (await findUserById(pool, request.applicant.id));
    if (!applicant) {
      return;
    }
    if (request.status === 'approved') {
      await sendActionEmail(mailer, applicant, createApprovalTexts(request), `${publicUrl}/portal`);
    } else {
      await sendActionEmail(mailer, applicant, createRejectionTexts(request), `${publicUrl}/roles`);
    }
  },
};

export const sendListingStatusEmailJob: Job<ListingStatusEmail> = {
  name: 'send_listing_status_email',
  async run({ pool, mailer, publicUrl }, { adminId, organizationName, change }) {
    const admin = await findUserById(pool, adminId);
    if (admin) {
      const texts = createListingStatusTexts(organizationName, change);
      await sendActionEmail(mailer, admin, texts, `${publicUrl}/portal`);
    }
  },
};
