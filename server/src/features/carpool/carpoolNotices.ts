import {
  formatArabic,
  formatEnglish,
  type CarpoolDecision,
  type CarpoolListing,
  type Language,
} from '@riwaq/core';
import { formatNoticeTime } from '../events/formatNoticeTime';
import { sendMessage } from '../messages/sendMessage';
import type { CarpoolTransaction } from './carpoolTransaction';

type CarpoolNoticeKind = CarpoolDecision | 'replied' | 'full' | 'closed' | 'changed' | 'removed';

interface CarpoolNotice {
  kind: CarpoolNoticeKind;
  listing: CarpoolListing;
  userIds: string[];
  /** Defaults to the listing's owner. */
  actorName?: string;
}

const SUBJECTS: Record<CarpoolNoticeKind, (name: string) => Record<Language, string>> = {
  replied: name => ({
    en: formatEnglish`${name} replied to your carpool`,
    ar: formatArabic`رد جديد من ${name} على رحلتك`,
  }),
  accepted: name => ({
    en: formatEnglish`${name} accepted your reply`,
    ar: formatArabic`قُبل ردك على رحلة ${name}`,
  }),
  rejected: name => ({
    en: formatEnglish`${name} declined your reply`,
    ar: formatArabic`لم يُقبل ردك على رحلة ${name}`,
  }),
  withdrawn: name => ({
    en: formatEnglish`${name} withdrew from your carpool`,
    ar: formatArabic`سُحب رد ${name} على رحلتك`,
  }),
  full: name => ({
    en: formatEnglish`${name}’s carpool is now full`,
    ar: formatArabic`اكتملت رحلة ${name}`,
  }),
  closed: name => ({
    en: formatEnglish`${name}’s carpool has closed`,
    ar: formatArabic`أُغلقت رحلة ${name}`,
  }),
  changed: name => ({
    en: formatEnglish`${name}’s carpool has changed`,
    ar: formatArabic`تغيّرت تفاصيل رحلة ${name}`,
  }),
  removed: name => ({
    en: formatEnglish`${name}’s carpool is cancelled`,
    ar: formatArabic`أُلغيت رحلة ${name}`,
  }),
};

/** A notice holds no contact details: those are read from the listing while an offer is accepted. */
export async function sendCarpoolNotice(
  { client, now }: CarpoolTransaction,
  { kind, listing, userIds, actorName = listing.ownerName }: CarpoolNotice,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const subject = SUBJECTS[kind](actorName);
  const time = formatNoticeTime(listing.departsAt, listing.timeZone);
  const destination = listing.eventTitle ?? listing.organizationName;
  await sendMessage(
    client,
    {
      organizationId: null,
      userIds,
      type: 'carpool',
      texts: {
        en: {
          subject: subject.en,
          body: formatEnglish`From ${listing.origin} to ${destination}, ${time.en}.`,
        },
        ar: {
          subject: subject.ar,
          body: formatArabic`من ${listing.origin} إلى ${destination}، ${time.ar}.`,
        },
      },
      linkPath: kind === 'removed' ? '/carpool' : `/carpool/${listing.id}`,
    },
    now,
  );
}
