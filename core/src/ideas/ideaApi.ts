export const IDEA_PATHS = {
  list: '/ideas',
  idea: '/ideas/:ideaId',
  vote: '/ideas/:ideaId/vote',
  status: '/ideas/:ideaId/status',
} as const;

export const IDEA_STATUSES = ['open', 'planned', 'done'] as const;
export type IdeaStatus = (typeof IDEA_STATUSES)[number];

export interface IdeaFilter {
  status: IdeaStatus;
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
