import type { MessageTexts, VerdictDecision } from '@riwaq/core';
import type { PoolClient } from 'pg';
import { ConflictError, requireFound } from '../../http/httpErrors';
import { sendMessage } from '../messages/sendMessage';
import { lockVerdict, updateVerdictDecision } from './verdictQueries';

function createDecisionTexts({ status, note }: VerdictDecision): MessageTexts {
  if (status === 'approved') {
    return {
      en: {
        subject: 'Your verdict is published',
        body: 'Thank you. Your words are now on the school’s page.',
      },
      ar: { subject: 'نُشر رأيك', body: 'شكرًا لك. كلماتك الآن على صفحة المدرسة.' },
    };
  }
  return {
    en: {
      subject: 'Your verdict was not published',
      body: `You are welcome to edit it and send it again.\n\n${note}`.trim(),
    },
    ar: { subject: 'لم يُنشر رأيك', body: `يمكنك تعديله وإرساله من جديد.\n\n${note}`.trim() },
  };
}

/** Repeating a decision changes nothing. Either decision can be reversed. */
export async function decideVerdict(
  client: PoolClient,
  organizationId: string,
  studentId: string,
  decision: VerdictDecision,
  now: Date,
): Promise<void> {
  const verdict = requireFound(await lockVerdict(client, organizationId, studentId), 'verdict');
  if (verdict.text !== decision.text) {
    throw new ConflictError('VERDICT_EDITED');
  }
  if (verdict.status === decision.status) {
    return;
  }
  await updateVerdictDecision(client, studentId, decision);
  await sendMessage(
    client,
    {
      organizationId,
      userIds: [verdict.authorId],
      type: 'verdict',
      texts: createDecisionTexts(decision),
      linkPath: `/portal/${organizationId}/my-verdict`,
    },
    now,
  );
}
