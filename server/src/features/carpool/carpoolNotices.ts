import type { CarpoolDecision, CarpoolListing, Language } from '@riwaq/core';
import { formatNoticeTime } from '../events/formatNoticeTime';
import { sendMessage } from '../messages/sendMessage';
import type { CarpoolTransaction } from './carpoolTransaction';

export type CarpoolNoticeKind =
  CarpoolDecision | 'replied' | 'full' | 'closed' | 'changed' | 'removed';

interface CarpoolNotice {
  kind: CarpoolNoticeKind;
  listing: CarpoolListing;
  userIds: string[];
  /** Defaults to the listing's owner. */
  actorName?: string;
}

const SUBJECTS: Record<CarpoolNoticeKind, (name: string) => Record<Language, string>> = {
  replied: name => ({ en: `${name} replied to your carpool`, ar: `رد جديد من ${name} على رحلتك` }),
  accepted: name => ({ en: `${name} accepted your reply`, ar: `قُبل ردك على رحلة ${name}` }),
  rejected: name => ({ en: `${name} declined your reply`, ar: `لم يُقبل ردك على رحلة ${name}` }),
  withdrawn: name => ({ en: `${name} withdrew from your carpool`, ar: `سُحب رد ${name} على رحلتك` }),
  full: name => ({ en: `${name}’s carpool is now full`, ar: `اكتملت رحلة ${name}` }),
  closed: name => ({ en: `${name}’s carpool has closed`, ar: `أُغلقت رحلة ${name}` }),
  changed: name => ({ en: `${name}’s carpool has changed`, ar: `تغيّرت تفاصيل رحلة ${name}` }),
  removed: name => ({ en: `${name}’s carpool is cancelled`, ar: `أُلغيت رحلة ${name}` }),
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
        en: { subject: subject.en, body: `From ${listing.origin} to ${destination}, ${time.en}.` },
        ar: { subject: subject.ar, body: `من ${listing.origin} إلى ${destination}، ${time.ar}.` },
      },
      linkPath: kind === 'removed' ? '/carpool' : `/carpool/${listing.id}`,
    },
    now,
  );
}
