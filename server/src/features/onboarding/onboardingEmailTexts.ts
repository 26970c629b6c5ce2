import {
  formatArabic,
  formatEnglish,
  type ListingRequest,
  type ListingStatusChange,
} from '@riwaq/core';
import type { ActionEmailTexts } from '../../email/sendActionEmail';

const PORTAL_TEXTS = {
  en: { actionLabel: 'Open the portal', footer: 'You are getting this because you are its admin.' },
  ar: { actionLabel: 'فتح البوابة', footer: 'وصلتك هذه الرسالة لأنك من المشرفين.' },
};

export function createApprovalTexts({
  kind,
  organization: { name },
}: ListingRequest): ActionEmailTexts {
  const isClaim = kind === 'claim';
  return {
    en: {
      ...PORTAL_TEXTS.en,
      subject: isClaim ? formatEnglish`You now manage ${name}` : formatEnglish`${name} is approved`,
      body: formatEnglish`Assalamu alaikum.\n\nWe have approved your request. People can find and follow ${name} on Riwaq, and you can keep them up to date from the portal.`,
    },
    ar: {
      ...PORTAL_TEXTS.ar,
      subject: isClaim ? formatArabic`أصبحت تدير ${name}` : formatArabic`تمت الموافقة على ${name}`,
      body: formatArabic`السلام عليكم.\n\nوافقنا على طلبك. يمكن للناس العثور على صفحة ${name} ومتابعتها في رواق، ويمكنك إطلاعهم على الجديد من البوابة.`,
    },
  };
}

export function createRejectionTexts({
  organization: { name },
  rejectionReason,
}: ListingRequest): ActionEmailTexts {
  return {
    en: {
      subject: formatEnglish`We couldn’t approve your request for ${name}`,
      body: formatEnglish`Assalamu alaikum.\n\nOur reviewer wrote:\n${rejectionReason}\n\nYou can add to your request and send it again.`,
      actionLabel: 'See your request',
      footer: 'You are getting this because you sent the request.',
    },
    ar: {
      subject: formatArabic`تعذّرت الموافقة على طلبك بشأن ${name}`,
      body: formatArabic`السلام عليكم.\n\nملاحظة فريق رواق:\n${rejectionReason}\n\nيمكنك استكمال طلبك وإرساله من جديد.`,
      actionLabel: 'عرض طلبك',
      footer: 'وصلتك هذه الرسالة لأنك أرسلت الطلب.',
    },
  };
}

export function createListingStatusTexts(
  name: string,
  change: ListingStatusChange,
): ActionEmailTexts {
  if (change.listingStatus === 'listed') {
    return {
      en: {
        ...PORTAL_TEXTS.en,
        subject: formatEnglish`${name} is listed again`,
        body: formatEnglish`Assalamu alaikum.\n\nPeople can find and follow ${name} on Riwaq again.`,
      },
      ar: {
        ...PORTAL_TEXTS.ar,
        subject: formatArabic`أُعيد نشر صفحة ${name}`,
        body: formatArabic`السلام عليكم.\n\nيمكن للناس العثور على صفحة ${name} ومتابعتها في رواق من جديد.`,
      },
    };
  }
  return {
    en: {
      ...PORTAL_TEXTS.en,
      subject: formatEnglish`${name} is no longer listed`,
      body: formatEnglish`Assalamu alaikum.\n\n${name} is now hidden from the public. Its portal and records are unchanged.\n\nOur reviewer wrote:\n${change.reason}`,
    },
    ar: {
      ...PORTAL_TEXTS.ar,
      subject: formatArabic`أُخفيت صفحة ${name}`,
      body: formatArabic`السلام عليكم.\n\nلم تعد صفحة ${name} ظاهرة للعامة. البوابة والسجلات كما هي.\n\nملاحظة فريق رواق:\n${change.reason}`,
    },
  };
}
