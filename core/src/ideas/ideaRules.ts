import type { Idea } from './ideaApi';

/** The text is fixed once another user has voted for it. `hasVoted` is the author's own vote. */
export function isIdeaEditable(idea: Pick<Idea, 'status' | 'voteCount' | 'hasVoted'>): boolean {
  return idea.status === 'open' && idea.voteCount === (idea.hasVoted ? 1 : 0);
}
