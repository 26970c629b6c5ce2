import {
  createSkyCssGradient,
  FIXED_COLORS,
  getTextDirection,
  LIGHT_PALETTE,
  SKY_COLORS,
  type Language,
} from '@riwaq/core';
import { html, type SafeHtml } from '../http/html';
import type { Email } from './mailer';

interface EmailLink {
  label: string;
  url: string;
}

interface EmailContent {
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

const { background, surface, border, text, secondary, primary, onPrimary } = LIGHT_PALETTE;
const { brandGradientStart, onSky } = FIXED_COLORS;
const { skyline } = SKY_COLORS.afternoon;

// Many mail clients ignore <style> elements and block images. One that ignores a gradient shows
// the background-color.
const STYLES = {
  page: `margin:0;padding:24px 12px;background-color:${background}`,
  column: `max-width:560px;margin:auto;color:${text};font:16px/1.6 Figtree,-apple-system,Segoe UI,Roboto,Arial,sans-serif`,
  sky: `padding:28px 24px 36px;border-radius:16px 16px 0 0;background-color:${brandGradientStart};background-image:${createSkyCssGradient('afternoon')};color:${onSky};font-size:21px;font-weight:700;line-height:1.3`,
  arcade: `height:19px;border-bottom:7px solid ${skyline};background-color:${skyline};background-image:radial-gradient(5px 14px at 50% 100%,rgba(245,198,107,0.55) 90%,transparent);background-size:17px 100%;background-position:center`,
  card: `padding:24px;border:1px solid ${border};border-top:0;border-radius:0 0 16px 16px;background-color:${surface};overflow-wrap:break-word`,
  heading: 'margin:0;font-size:22px;line-height:1.35',
  button: `display:inline-block;margin-top:8px;padding:12px 24px;border-radius:14px;background-color:${primary};color:${onPrimary};font-weight:700;text-decoration:none`,
  footer: `padding:0 24px;color:${secondary};font-size:13px;text-align:center`,
};

/** Each paragraph takes the direction of its own text, as a notice can mix languages. */
function renderParagraph(paragraph: string): SafeHtml {
  return html`<p dir="auto">${paragraph.split('\n').map(line => html`${line}<br />`)}</p>`;
}

function renderHtml({
  language,
  senderName,
  subject,
  body,
  action,
  footer,
  footerLink,
}: EmailContent): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta name="viewport" content="width=device-width,initial-scale=1" />
      </head>
      <body style="${STYLES.page}">
        <div dir="${getTextDirection(language)}" style="${STYLES.column}">
          <div style="${STYLES.sky}"><span dir="auto">${senderName}</span></div>
          <div style="${STYLES.arcade}"></div>
          <div style="${STYLES.card}">
            <h1 dir="auto" style="${STYLES.heading}">${subject}</h1>
            ${body.split('\n\n').map(renderParagraph)}
            ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
          </div>
          <p style="${STYLES.footer}">
            <strong style="color:${text}">${APP_NAMES[language]}</strong><br />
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
  const { language, senderName = APP_NAMES[language] } = content;
  return {
    senderName,
    subject: content.subject,
    html: renderHtml({ ...content, senderName }),
    text: renderText(content),
  };
}
