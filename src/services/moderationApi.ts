import {
  buildPath,
  MODERATION_PATHS,
  type BlockedUser,
  type Page,
  type PostKey,
  type PostReportInput,
  type ReportedPost,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

const POST_TAGS = ['Idea', 'Carpool'];

const moderationApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['BlockedUser', 'ReportedPost', ...POST_TAGS] })
  .injectEndpoints({
    endpoints: build => ({
      listBlockedUsers: build.infiniteQuery<Page<BlockedUser>, void, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam: cursor }) => ({ url: MODERATION_PATHS.blocks, params: { cursor } }),
        providesTags: ['BlockedUser'],
      }),
      listReportedPosts: build.infiniteQuery<Page<ReportedPost>, void, string>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam: cursor }) => ({ url: MODERATION_PATHS.queue, params: { cursor } }),
        providesTags: ['ReportedPost'],
      }),
    }),
  });

export const { useListBlockedUsersInfiniteQuery, useListReportedPostsInfiniteQuery } =
  moderationApi;

export function reportPost(
  post: PostKey & { authorName: string },
  report: PostReportInput,
): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(MODERATION_PATHS.report, post),
    body: report,
    label: t('moderation.writes.report', { name: post.authorName }),
    invalidatedTags: ['ReportedPost'],
  });
}

export function setUserBlock(
  { id, name }: Pick<BlockedUser, 'id' | 'name'>,
  isBlocked: boolean,
): WriteThunk {
  return submitWrite({
    method: isBlocked ? 'PUT' : 'DELETE',
    path: buildPath(MODERATION_PATHS.block, { blockedId: id }),
    label: t(`moderation.writes.${isBlocked ? 'block' : 'unblock'}`, { name }),
    invalidatedTags: ['BlockedUser', ...POST_TAGS],
  });
}

export function removePost(post: ReportedPost): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(MODERATION_PATHS.post, post),
    label: t('moderation.writes.remove', { name: post.authorName }),
    invalidatedTags: ['ReportedPost', ...POST_TAGS],
  });
}

export function dismissReports(post: ReportedPost): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(MODERATION_PATHS.postReports, post),
    label: t('moderation.writes.keep', { name: post.authorName }),
    invalidatedTags: ['ReportedPost'],
  });
}
