import { noticeDraftChanged } from './noticeDraftsSlice';
import { reduceRootState } from './rootReducer';
import { sessionExpired, sessionStarted, signedOut } from './sessionSlice';

const DRAFT = { organizationId: 'mosque', messageId: 'message', notice: { subject: 'Eid' } };

function listDraftsAfter(actions) {
  const allActions = [sessionStarted('admin'), noticeDraftChanged(DRAFT), ...actions];
  return allActions.reduce(reduceRootState, undefined).noticeDrafts.drafts;
}

it('keeps a draft when its author signs in after an expired session', () => {
  expect(listDraftsAfter([sessionExpired(), sessionStarted('admin')])).toEqual([DRAFT]);
});

it('discards a draft when another user signs in', () => {
  expect(listDraftsAfter([sessionExpired(), sessionStarted('otherUser')])).toEqual([]);
});

it('discards a draft on sign-out', () => {
  expect(listDraftsAfter([signedOut()])).toEqual([]);
});
