import { toNestErrors } from '@hookform/resolvers';
import { toFieldIssue } from '@riwaq/core';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldError,
  type FieldPath,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { describeError, describeFieldIssue } from '../i18n/describeError';
import { toApiError } from '../services/apiError';

export interface AppForm<Input extends FieldValues> extends UseFormReturn<
  Input,
  unknown,
  FieldValues
> {
  /** Validates and calls `onSubmit`. Never rejects: errors are shown in the form. */
  submit: () => Promise<void>;
  hasUnsavedChanges: boolean;
  /** A failure that belongs to no field. */
  submitError: string | undefined;
}

/** A function loads the schema when the form is first submitted. */
type SchemaSource<Output, Input> = ZodType<Output, Input> | (() => Promise<ZodType<Output, Input>>);

interface AppFormOptions<Input extends FieldValues, Output> {
  /** The `core` schema that the server also applies. */
  schema: SchemaSource<Output, Input>;
  defaultValues: DefaultValues<NoInfer<Input>>;
  onSubmit: (values: Output) => Promise<unknown>;
  /** Shows an API error code beside a field instead of below the form. */
  errorFields?: Record<string, FieldPath<NoInfer<Input>>>;
}

function createResolver<Input extends FieldValues>(
  source: SchemaSource<FieldValues, Input>,
): Resolver<Input, unknown, FieldValues> {
  return async (values, _context, options) => {
    const schema = typeof source === 'function' ? await source().catch(() => null) : source;
    if (!schema) {
      // It could not be downloaded. The server applies the same schema, or the request fails too.
      return { values, errors: {} };
    }
    const result = schema.safeParse(values);
    if (result.success) {
      return { values: result.data, errors: {} };
    }
    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues.map(toFieldIssue)) {
      errorsByPath[issue.path] ??= { type: 'schema', message: describeFieldIssue(issue) };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

export function useAppForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
  errorFields = {},
}: AppFormOptions<Input, Output>): AppForm<Input> {
  const form = useForm({ defaultValues, resolver: createResolver<Input>(schema) });
  const { isDirty, isSubmitting, errors } = form.formState;

  function showSubmitError(cause: unknown): void {
    const error = toApiError(cause);
    const fieldIssues = (error.details.issues ?? []).filter(
      issue => get(form.getValues(), issue.path) !== undefined,
    );
    for (const issue of fieldIssues) {
      form.setError(issue.path as FieldPath<Input>, { message: describeFieldIssue(issue) });
    }
    if (fieldIssues.length === 0) {
      form.setError(errorFields[error.code] ?? 'root', { message: describeError(cause) });
    }
  }

  const validateAndSubmit = form.handleSubmit(async values => {
    try {
      await onSubmit(values as Output);
      form.reset(form.getValues());
    } catch (error) {
      showSubmitError(error);
    }
  });

  return {
    ...form,
    submit: async () => (isSubmitting ? undefined : validateAndSubmit()),
    hasUnsavedChanges: isDirty && !isSubmitting,
    submitError: errors.root?.message,
  };
}
