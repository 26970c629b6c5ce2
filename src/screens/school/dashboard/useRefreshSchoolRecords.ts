import { baseApi } from '../../../services/baseApi';
import { SCHOOL_RECORD_TAGS } from '../../../services/dashboardApi';
import { useAppDispatch } from '../../../store/storeHooks';

/** For a portal home, whose cards each load their own data. Resolves once they all have. */
export function useRefreshSchoolRecords(): () => Promise<unknown> {
  const dispatch = useAppDispatch();
  return () => {
    dispatch(baseApi.util.invalidateTags(SCHOOL_RECORD_TAGS));
    return Promise.all(dispatch(baseApi.util.getRunningQueriesThunk()));
  };
}
