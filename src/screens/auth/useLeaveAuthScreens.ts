import { CommonActions, useNavigation } from '@react-navigation/native';
import { createStateForPath } from '../../navigation/linking';

/** Replaces the whole stack with `path`, so that Back does not return to a sign-in form. */
export function useLeaveAuthScreens(): (path?: string) => void {
  const navigation = useNavigation();
  return (path = '/') => navigation.dispatch(CommonActions.reset(createStateForPath(path)));
}
