import { attendanceApi } from '../../services/attendanceApi';
import { currentAssignmentsApi } from '../../services/currentAssignmentsApi';
import { currentUserApi } from '../../services/currentUserApi';
import { eventsApi } from '../../services/eventsApi';
import { inboxApi } from '../../services/inboxApi';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../storeTypes';

interface OfflineQuery {
  name: string;
  select(argument: void): (state: RootState) => { data?: unknown };
  initiate(
    argument: void,
    options: { forceRefetch?: boolean; subscribe?: boolean },
  ): AppThunk<{ unsubscribe(): void }>;
}

/**
 * Endpoints without an argument whose results are stored on the device. While a user is signed in
 * they are refreshed at launch, on resume and on reconnection; a change of user deletes them.
 */
export const OFFLINE_QUERIES: OfflineQuery[] = [
  currentUserApi.endpoints.getCurrentUser,
  currentUserApi.endpoints.getFollowedOrganizations,
  eventsApi.endpoints.listBookmarkedEvents,
  inboxApi.endpoints.getInbox,
  attendanceApi.endpoints.listTeachingSchools,
  currentAssignmentsApi.endpoints.listCurrentAssignments,
];
