import escapeHtml from 'escape-html';

/** Markup that `html` inserts unescaped. Never construct one from users' text. */
export class SafeHtml {
  constructor(readonly markup: string) {}
}

type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  return value === false ? '' : escapeHtml(String(value ?? ''));
}

/** A template tag that escapes every interpolated value except nested `html` results. */
export const html = (strings: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml =>
  new SafeHtml(String.raw({ raw: strings }, ...values.map(renderValue)));
