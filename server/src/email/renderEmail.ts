import { FIXED_COLORS, getTextDirection, LIGHT_PALETTE, type Language } from '@riwaq/core';
import { html } from '../http/html';
import type { Email } from './mailer';

interface EmailLink {
  label: string;
  url: string;
}

export interface EmailContent {
  language: Language;
  senderName?: string;
  subject: string;
  /** Plain text. Line breaks are kept. */
  body: string;
  action?: EmailLink;
  footer: string;
  footerLink?: EmailLink;
}

const APP_NAMES: Record<Language, string> = { en: 'Riwaq', ar: 'رواق' };

const { background, surface, text, secondary, primary, onPrimary } = LIGHT_PALETTE;

// Many mail clients ignore <style> elements.
const STYLES = {
  page: `margin:0;padding:24px 16px;background:${background};color:${text};font:15px/1.5 Figtree,Helvetica,Arial,sans-serif`,
  header: `padding:20px 24px;border-radius:16px 16px 0 0;background:${FIXED_COLORS.brandGradientStart};color:${FIXED_COLORS.onSky};font-size:18px;font-weight:700`,
  card: `padding:24px;border-radius:0 0 16px 16px;background:${surface}`,
  button: `display:inline-block;padding:13px 22px;border-radius:14px;background:${primary};color:${onPrimary};font-weight:700;text-decoration:none`,
  footer: `padding:0 24px;color:${secondary};font-size:13px`,
};

function renderHtml({
  language,
  senderName = APP_NAMES[language],
  subject,
  body,
  action,
  footer,
  footerLink,
}: EmailContent): string {
  return html`<!doctype html>
    <html lang="${language}">
      <body style="${STYLES.page}">
        <div dir="${getTextDirection(language)}" style="max-width:560px;margin:auto">
          <div style="${STYLES.header}">${senderName}</div>
          <div style="${STYLES.card}">
            <h1 dir="auto" style="margin:0;font-size:22px">${subject}</h1>
            <p dir="auto">${body.split('\n').map(line => html`${line}<br />`)}</p>
            ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
          </div>
          <p style="${STYLES.footer}">
            ${footer}
            ${footerLink && html`<a href="${footerLink.url}" style="color:${primary}">${footerLink.label}</a>`}
          </p>
        </div>
      </body>
    </html>`.markup;
}

function renderText({ body, action, footer, footerLink }: EmailContent): string {
  const formatLink = (link?: EmailLink): string | undefined => link && `${link.label}: ${link.url}`;
  return [body, formatLink(action), footer, formatLink(footerLink)].filter(Boolean).join('\n\n');
}

export function renderEmail(content: EmailContent): Omit<Email, 'to'> {
  return {
    senderName: content.senderName,
    subject: content.subject,
    html: renderHtml(content),
    text: renderText(content),
  };
}
