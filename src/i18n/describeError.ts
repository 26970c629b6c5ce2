import type { FieldIssue } from '@riwaq/core';
import i18next, { t, type ParseKeys } from 'i18next';
import { isApiError, toApiError } from '../services/apiError';

/** Any area's catalogue may define `errors.<CODE>` and `validation.<messageKey>`. */
function listCandidateKeys(keySuffix: string, fallbackKey: ParseKeys): ParseKeys[] {
  return [
    ...Object.keys(i18next.getResourceBundle('en', 'translation')).map(
      area => `${area}.${keySuffix}` as ParseKeys,
    ),
    fallbackKey,
  ];
}

/** The user's words for anything that was thrown. */
export function describeError(error: unknown): string {
  if (!isApiError(error)) {
    console.error(error);
  }
  const { code, details } = toApiError(error);
  const count = typeof details.count === 'number' ? details.count : undefined;
  return t(listCandidateKeys(`errors.${code}`, 'common.errors.UNEXPECTED'), {
    count,
    replace: details,
  });
}

export function describeFieldIssue({ messageKey, limit }: Omit<FieldIssue, 'path'>): string {
  return t(listCandidateKeys(`validation.${messageKey}`, 'common.validation.invalid'), { limit });
}
