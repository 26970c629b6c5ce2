export const IDEA_PATHS = {
  list: '/ideas',
  idea: '/ideas/:ideaId',
  vote: '/ideas/:ideaId/vote',
  status: '/ideas/:ideaId/status',
} as const;

export const IDEA_STATUSES = ['open', 'planned', 'done'] as const;
export type IdeaStatus = (typeof IDEA_STATUSES)[number];

/** `own` holds the viewer's ideas of any status. */
export const IDEA_LIST_NAMES = [...IDEA_STATUSES, 'own'] as const;
export type IdeaListName = (typeof IDEA_LIST_NAMES)[number];

export interface IdeaFilter {
  listName: IdeaListName;
  searchText: string;
}

export interface Idea {
  id: string;
  authorId: string;
  authorName: string;
  text: string;
  status: IdeaStatus;
  voteCount: number;
  hasVoted: boolean;
  createdAt: string;
}
