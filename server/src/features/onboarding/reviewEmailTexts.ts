import { REVIEW_QUEUES, type Language, type ReviewCounts, type ReviewQueue } from '@riwaq/core';
import type { ActionEmailTexts } from '../../email/sendActionEmail';

const QUEUE_NAMES: Record<ReviewQueue, Record<Language, string>> = {
  registration: { en: 'Registrations', ar: 'التسجيلات' },
  claim: { en: 'Claims', ar: 'طلبات الإدارة' },
  report: { en: 'Reported posts', ar: 'المنشورات المبلَّغ عنها' },
};

function formatCounts(counts: ReviewCounts, language: Language): string {
  return REVIEW_QUEUES.filter(queue => counts[queue] > 0)
    .map(queue => `${QUEUE_NAMES[queue][language]}: ${counts[queue]}`)
    .join('\n');
}

export function createReviewTexts(counts: ReviewCounts): ActionEmailTexts {
  return {
    en: {
      subject: 'Waiting for your review on Riwaq',
      body: `Assalamu alaikum.\n\nThese are waiting for a decision.\n\n${formatCounts(counts, 'en')}`,
      actionLabel: 'Review them',
      footer: 'You are getting this because you are an operator.',
    },
    ar: {
      subject: 'بانتظار مراجعتك في رواق',
      body: `السلام عليكم.\n\nما يلي بانتظار قرارك.\n\n${formatCounts(counts, 'ar')}`,
      actionLabel: 'بدء المراجعة',
      footer: 'وصلتك هذه الرسالة لأنك من إدارة رواق.',
    },
  };
}
