import type { Language } from '@riwaq/core';
import type { Mailer } from './mailer';
import { renderEmail } from './renderEmail';

export type ActionEmailTexts = Record<
  Language,
  { subject: string; body: string; actionLabel: string; footer: string }
>;

/** Sends an email in the recipient's language, with one button that opens `actionUrl`. */
export async function sendActionEmail(
  mailer: Mailer,
  { email, language }: { email: string; language: Language },
  texts: ActionEmailTexts,
  actionUrl: string,
): Promise<void> {
  const { actionLabel, ...content } = texts[language];
  const action = { label: actionLabel, url: actionUrl };
  await mailer.sendEmail({ to: email, ...renderEmail({ ...content, language, action }) });
}
