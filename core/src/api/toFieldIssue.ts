import type { core } from 'zod';
import type { FieldIssue } from './apiTypes';

const MESSAGE_KEY_PATTERN = /^[a-z]\w*$/;

function describeIssue(issue: core.$ZodIssue): Omit<FieldIssue, 'path'> {
  if (MESSAGE_KEY_PATTERN.test(issue.message)) {
    return { messageKey: issue.message };
  }
  if (issue.code === 'too_big') {
    const keysByOrigin: Record<string, string> = { string: 'tooLong', array: 'tooMany' };
    return { messageKey: keysByOrigin[issue.origin] ?? 'tooLarge', limit: Number(issue.maximum) };
  }
  if (issue.code === 'too_small') {
    const keysByOrigin: Record<string, string> = { string: 'tooShort', array: 'tooFew' };
    return { messageKey: keysByOrigin[issue.origin] ?? 'tooSmall', limit: Number(issue.minimum) };
  }
  if (issue.code === 'invalid_type' && ['number', 'int'].includes(issue.expected)) {
    return { messageKey: issue.expected === 'int' ? 'invalidInteger' : 'invalidNumber' };
  }
  const isMissing = issue.code === 'invalid_type' || issue.code === 'invalid_value';
  return { messageKey: isMissing ? 'required' : 'invalid' };
}

/**
 * Converts a zod issue to the form that both the API and the app's forms report. A schema chooses
 * its own text by giving a camelCase catalogue key as its message: `.refine(…, 'endBeforeStart')`.
 */
export function toFieldIssue(issue: core.$ZodIssue): FieldIssue {
  return { path: issue.path.join('.'), ...describeIssue(issue) };
}
