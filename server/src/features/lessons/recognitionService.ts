import {
  FAMILY_ROLES,
  formatArabic,
  formatEnglish,
  type MessageTexts,
  type RecognitionInput,
  type RecognitionKey,
} from '@riwaq/core';
import { runInTransaction } from '../../database/queries';
import { requireFound } from '../../http/httpErrors';
import type { ServerContext } from '../../serverContext';
import { sendMessage } from '../messages/sendMessage';
import { listStudentLinks } from '../students/rosterQueries';
import { upsertRecognition } from './recognitionQueries';

/** A push names no child. */
const PUSH_TEXTS: MessageTexts = {
  en: { subject: 'Good news from school', body: 'There is a new recognition to see.' },
  ar: { subject: 'خبر سار من المدرسة', body: 'هناك تكريم جديد بانتظارك.' },
};

function createTexts(studentName: string, { title, period, note }: RecognitionInput): MessageTexts {
  return {
    en: {
      subject: formatEnglish`${studentName}: ${title}`,
      body: formatEnglish`Congratulations! ${studentName} has been awarded “${title}” for ${period}.\n\n${note}`.trim(),
    },
    ar: {
      subject: formatArabic`${studentName}: ${title}`,
      body: formatArabic`مبارك! تم تكريم ${studentName} بلقب «${title}» عن ${period}.\n\n${note}`.trim(),
    },
  };
}

/** Tells the student and their guardians on the first save only. */
export function saveRecognition(
  { pool, clock }: ServerContext,
  key: RecognitionKey,
  input: RecognitionInput,
  studentName: string,
): Promise<void> {
  const { organizationId, studentId, id } = key;
  const now = clock.getNow();
  return runInTransaction(pool, async client => {
    requireFound(await upsertRecognition(client, key, input, now), 'recognition');
    const links = await listStudentLinks(client, [studentId], FAMILY_ROLES);
    await sendMessage(
      client,
      {
        organizationId,
        userIds: links.map(link => link.userId),
        type: 'recognition',
        texts: createTexts(studentName, input),
        pushTexts: PUSH_TEXTS,
        linkPath: `/portal/${organizationId}/family-recognitions?studentId=${studentId}`,
        deduplicationKey: `recognition:${id}`,
      },
      now,
    );
  });
}
