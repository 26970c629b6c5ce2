import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

// NetInfo's reachability check would poll a third-party host. Failed API calls give the same signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: Connectivity = {
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
