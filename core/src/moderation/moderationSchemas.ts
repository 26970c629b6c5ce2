import * as z from 'zod';
import { createTextSchema, idSchema } from '../api/commonSchemas';
import { POST_REPORT_REASONS, POST_TYPES } from './moderationApi';

export const postReportSchema = z
  .object({ reason: z.enum(POST_REPORT_REASONS), note: createTextSchema(500) })
  .refine(report => report.reason !== 'other' || report.note !== '', {
    error: 'required',
    path: ['note'],
  });
export type PostReportInput = z.infer<typeof postReportSchema>;

export const postParamsSchema = z.object({ postType: z.enum(POST_TYPES), postId: idSchema });

export const userBlockParamsSchema = z.object({ blockedId: idSchema });
