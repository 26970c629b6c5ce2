import { Linking } from 'react-native';
import type { CompassReading } from '../../src/platform/compass';
import type { LocationResult } from '../../src/platform/locationProvider';
import { signIn } from '../../src/services/authApi';
import { locateDevice } from '../../src/store/locationThunks';
import type { AppStore } from '../../src/store/storeTypes';
import { SEED_POSITION } from '../seed/seedIds';
import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';
import { listBillingCommands } from './billingCommands';
import type { DevServices } from './createDevServices';
import { fireLatestMessagePush } from './fireLatestMessagePush';

export interface DeveloperCommand {
  label: string;
  run: () => unknown;
}

const LOCATION_RESULTS: Record<string, LocationResult | null> = {
  London: { status: 'found', coordinates: SEED_POSITION },
  Manchester: { status: 'found', coordinates: { latitude: 53.4808, longitude: -2.2426 } },
  'New York': { status: 'found', coordinates: { latitude: 40.7128, longitude: -74.006 } },
  Tromsø: { status: 'found', coordinates: { latitude: 69.6492, longitude: 18.9553 } },
  Refused: { status: 'denied' },
  'This device': null,
};

const COMPASS_READINGS: Record<string, CompassReading> = {
  'Face north': { magneticHeading: 0, needsCalibration: false },
  'Face 71°': { magneticHeading: 71, needsCalibration: false },
  'Face 118°': { magneticHeading: 118, needsCalibration: false },
  Uncalibrated: { magneticHeading: 200, needsCalibration: true },
};

/** Keyed by the title of each group in the developer menu. */
export function listDeveloperCommands(
  services: DevServices,
  store: AppStore,
): Record<string, DeveloperCommand[]> {
  return {
    'Sign in as': Object.entries(TEST_LOGINS).map(([label, { email }]) => ({
      label,
      run: () => store.dispatch(signIn({ email, password: TEST_PASSWORD })),
    })),
    Location: Object.entries(LOCATION_RESULTS).map(([label, result]) => ({
      label,
      run() {
        services.location.setResult(result);
        return store.dispatch(locateDevice());
      },
    })),
    Compass: Object.entries(COMPASS_READINGS).map(([label, reading]) => ({
      label,
      run: () => services.compass.emitReading(reading),
    })),
    Network: [
      { label: 'Go offline', run: () => services.connectivity.setConnected(false) },
      { label: 'Go online', run: () => services.connectivity.setConnected(true) },
    ],
    ...listBillingCommands(services.billing, store),
    Push: [{ label: 'Fire a push', run: () => fireLatestMessagePush(services.pushGateway, store) }],
    Email: [
      {
        label: 'Open the mail catcher',
        run: () => Linking.openURL(`${services.serverUrl}/dev/mail`),
      },
    ],
  };
}
