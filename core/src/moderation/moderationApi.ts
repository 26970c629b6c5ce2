export const MODERATION_PATHS = {
  report: '/me/reports/:postType/:postId',
  blocks: '/me/blocks',
  block: '/me/blocks/:blockedId',
  queue: '/moderation/posts',
  /** DELETE removes the post. */
  post: '/moderation/posts/:postType/:postId',
  /** DELETE dismisses the reports and keeps the post. */
  postReports: '/moderation/posts/:postType/:postId/reports',
} as const;

export const POST_TYPES = ['idea', 'carpool_listing', 'carpool_offer'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const POST_REPORT_REASONS = ['spam', 'abuse', 'unsafe', 'other'] as const;
type PostReportReason = (typeof POST_REPORT_REASONS)[number];

export interface PostKey {
  postType: PostType;
  postId: string;
}

export interface PostReport {
  reporterId: string;
  reporterName: string;
  reason: PostReportReason;
  note: string;
  /** The post's text when it was reported. */
  reportedText: string;
}

export interface ReportedPost extends PostKey {
  authorName: string;
  text: string;
  firstReportedAt: string;
  reportCount: number;
  /** The earliest few of `reportCount`. */
  reports: PostReport[];
}

export interface BlockedUser {
  id: string;
  name: string;
  blockedAt: string;
}
