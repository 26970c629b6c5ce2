import * as z from 'zod';

export const databaseSettingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const serverSettingsSchema = databaseSettingsSchema.extend({
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform(url => new URL(url).origin),
  TOKEN_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  EMAIL_FROM: z.email(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
});

/** Throws one error that names every missing or invalid environment variable, but no value. */
export function readSettings<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const result = schema.safeParse(process.env, {
    error: issue => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    const descriptions = result.error.issues.map(
      issue => `${issue.path.join('.')} (${issue.message})`,
    );
    throw new Error(`Invalid environment variables: ${descriptions.join(', ')}`);
  }
  return result.data;
}
