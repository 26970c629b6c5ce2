import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import {
  readCurrentPosition,
  type LocationProvider,
  type LocationResult,
} from '../locationProvider';

Geolocation.setRNConfiguration({ skipPermissionRequests: true, authorizationLevel: 'whenInUse' });

const GPS_TIMEOUT_MS = 20_000;

// Android 12 and later require both in one request, and the user may grant the coarse one alone.
const LOCATION_PERMISSIONS: Permission[] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];

function isAnyGranted(statuses: Record<string, string>): boolean {
  return Object.values(statuses).includes(RESULTS.GRANTED);
}

/** Without enableHighAccuracy, Android asks only its network provider, which needs a connection. */
async function findPosition(): Promise<LocationResult> {
  const result = await readCurrentPosition(Geolocation);
  return result.status === 'unavailable'
    ? readCurrentPosition(Geolocation, { enableHighAccuracy: true, timeout: GPS_TIMEOUT_MS })
    : result;
}

export const nativeLocation: LocationProvider = {
  hasPermission: async () => isAnyGranted(await checkMultiple(LOCATION_PERMISSIONS)),
  async requestPosition() {
    const isGranted = isAnyGranted(await requestMultiple(LOCATION_PERMISSIONS));
    return isGranted ? findPosition() : { status: 'denied' };
  },
};
