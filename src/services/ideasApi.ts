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
import type { WriteRequest } from '../store/writeQueue/writeQueueSlice';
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

/** Submits `request`, and applies `updateIdeas` at once to every cached page of ideas. */
function submitIdeaWrite(
  request: WriteRequest,
  updateIdeas: (ideas: Idea[]) => Idea[],
): WriteThunk {
  const { selectCachedArgsForQuery, updateQueryData } = ideasApi.util;
  return (dispatch, getState) =>
    dispatch(
      submitWrite({
        ...request,
        optimisticUpdates: selectCachedArgsForQuery(getState(), 'listIdeas').map(filter =>
          updateQueryData('listIdeas', filter, ({ pages }) => {
            for (const page of pages) {
              page.items = updateIdeas(page.items);
            }
          }),
        ),
      }),
    );
}

export function saveIdea(ideaId: string, text: string): WriteThunk {
  return submitIdeaWrite(
    {
      method: 'PUT',
      path: buildPath(IDEA_PATHS.idea, { ideaId }),
      body: { text },
      label: t('ideas.writes.save', { text }),
      invalidatedTags: ['Idea'],
    },
    ideas => ideas.map(idea => (idea.id === ideaId ? { ...idea, text } : idea)),
  );
}

export function deleteIdea({ id, text }: Idea): WriteThunk {
  return submitIdeaWrite(
    {
      method: 'DELETE',
      path: buildPath(IDEA_PATHS.idea, { ideaId: id }),
      label: t('ideas.writes.delete', { text }),
      invalidatedTags: ['Idea'],
    },
    ideas => ideas.filter(idea => idea.id !== id),
  );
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
  function applyVote(idea: Idea): Idea {
    return idea.id === id && idea.hasVoted !== hasVoted
      ? { ...idea, hasVoted, voteCount: idea.voteCount + (hasVoted ? 1 : -1) }
      : idea;
  }
  return submitIdeaWrite(
    {
      method: hasVoted ? 'PUT' : 'DELETE',
      path: buildPath(IDEA_PATHS.vote, { ideaId: id }),
      label: t(`ideas.writes.${hasVoted ? 'vote' : 'removeVote'}`, { text }),
      // A refetch would reorder the list, and a second tap would then land on another idea.
      invalidatedTags: [],
    },
    ideas => ideas.map(applyVote),
  );
}
