import {
  buildPath,
  IDEA_PATHS,
  type Idea,
  type IdeaFilter,
  type IdeaStatus,
  type Page,
} from '@riwaq/core';
import { t } from 'i18next';
import { submitWrite, type WriteThunk } from '../store/writeQueue/submitWrite';
import { baseApi, CURSOR_PAGINATION } from './baseApi';

const ideasApi = baseApi.enhanceEndpoints({ addTagTypes: ['Idea'] }).injectEndpoints({
  endpoints: build => ({
    listIdeas: build.infiniteQuery<Page<Idea>, IdeaFilter, string>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: filter, pageParam: cursor }) => ({
        url: IDEA_PATHS.list,
        params: { ...filter, cursor },
      }),
      providesTags: ['Idea'],
    }),
  }),
});

export const { useListIdeasInfiniteQuery } = ideasApi;

export function saveIdea(ideaId: string, text: string): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(IDEA_PATHS.idea, { ideaId }),
    body: { text },
    label: t('ideas.writes.save', { text }),
    invalidatedTags: ['Idea'],
  });
}

export function deleteIdea({ id, text }: Idea): WriteThunk {
  return submitWrite({
    method: 'DELETE',
    path: buildPath(IDEA_PATHS.idea, { ideaId: id }),
    label: t('ideas.writes.delete', { text }),
    invalidatedTags: ['Idea'],
  });
}

export function setIdeaStatus({ id, text }: Idea, status: IdeaStatus): WriteThunk {
  return submitWrite({
    method: 'PUT',
    path: buildPath(IDEA_PATHS.status, { ideaId: id }),
    body: { status },
    label: t('ideas.writes.status', { text }),
    invalidatedTags: ['Idea'],
  });
}

export function setIdeaVote({ id, text }: Idea, hasVoted: boolean): WriteThunk {
  const { selectCachedArgsForQuery, updateQueryData } = ideasApi.util;

  function updateCachedList({ pages }: { pages: Page<Idea>[] }): void {
    const idea = pages.flatMap(page => page.items).find(item => item.id === id);
    if (idea && idea.hasVoted !== hasVoted) {
      idea.hasVoted = hasVoted;
      idea.voteCount += hasVoted ? 1 : -1;
    }
  }

  return (dispatch, getState) =>
    dispatch(
      submitWrite({
        method: hasVoted ? 'PUT' : 'DELETE',
        path: buildPath(IDEA_PATHS.vote, { ideaId: id }),
        label: t(`ideas.writes.${hasVoted ? 'vote' : 'removeVote'}`, { text }),
        // A refetch would reorder the list, and a second tap would then land on another idea.
        invalidatedTags: [],
        optimisticUpdates: selectCachedArgsForQuery(getState(), 'listIdeas').map(filter =>
          updateQueryData('listIdeas', filter, updateCachedList),
        ),
      }),
    );
}
