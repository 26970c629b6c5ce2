import { TextInput, View } from 'react-native';
import type { AppServices } from '../../../src/platform/appServices';
import { NativeGridCellInput } from '../../../src/platform/native/NativeGridCellInput';
import { bundledFontLoader } from '../../../src/platform/fontLoader';
import { createSingleInstanceCoordinator } from '../../../src/platform/native/singleInstanceCoordinator';
import { createMemoryTokenStorage, type KeyValueStorage } from '../../../src/platform/storage';
import { SEED_POSITION } from '../../seed/seedIds';
import { createFakeBilling, type FakeBilling } from '../../standIn/fakeBilling';
import { createFakeClock, type FakeClock } from '../../standIn/fakeClock';
import { createFakeCompass, type FakeCompass } from '../../standIn/fakeCompass';
import { createFakeConnectivity, type FakeConnectivity } from '../../standIn/fakeConnectivity';
import { createFakeDevicePush, type FakeDevicePush } from '../../standIn/fakeDevicePush';
import { createFakeLocation, type FakeLocation } from '../../standIn/fakeLocation';
import {
  createFakeReminderScheduler,
  type FakeReminderScheduler,
} from '../../standIn/fakeReminderScheduler';
import type { StandInServer } from '../../standIn/standInServer';
import { TestModalContainer } from './TestModalContainer';

export interface TestServices extends AppServices {
  billing: FakeBilling;
  clock: FakeClock;
  compass: FakeCompass;
  connectivity: FakeConnectivity;
  location: FakeLocation;
  pushGateway: FakeDevicePush;
  reminderScheduler: FakeReminderScheduler;
}

export function createMemoryStorage(): KeyValueStorage {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async key => void items.delete(key),
  };
}

export function createTestServices(server: StandInServer): TestServices {
  const clock = createFakeClock();
  const connectivity = createFakeConnectivity();
  return {
    serverUrl: 'https://riwaq.test',
    httpAdapter: connectivity.wrapAdapter(server.adapter),
    billing: createFakeBilling(clock),
    browserTab: null,
    clock,
    compass: createFakeCompass(),
    connectivity,
    filePicker: { pickImages: async () => [], pickSpreadsheet: async () => [], DropTarget: null },
    fontLoader: bundledFontLoader,
    getDeviceDetails: () => ({ appVersion: '1.0 (1)', system: 'iOS 18.0', model: 'Test phone' }),
    haptics: { playFeedback: () => undefined },
    instanceCoordinator: createSingleInstanceCoordinator(),
    locale: {
      getLanguageTag: () => 'en-GB',
      getTimeFormat: () => '24h',
      LanguageRoot: ({ children }) => children,
    },
    // Until a test sets a result, permission has not been asked for and is granted on request.
    location: createFakeLocation({
      hasPermission: async () => false,
      requestPosition: async () => ({ status: 'found', coordinates: SEED_POSITION }),
    }),
    pushGateway: createFakeDevicePush('test-device-token'),
    reminderScheduler: createFakeReminderScheduler(),
    sharing: {
      shareText: async () => 'shared',
      shareFile: async () => undefined,
      copyText: async () => undefined,
    },
    storage: createMemoryStorage(),
    tokenStorage: createMemoryTokenStorage('body'),
    DateTimeInput: ({ accessibilityLabel, value, onChange }) => (
      <TextInput aria-label={accessibilityLabel} value={value ?? ''} onChangeText={onChange} />
    ),
    MediaEmbed: ({ url, title }) => <View aria-label={title} testID={url} />,
    GridCellInput: NativeGridCellInput,
    ModalContainer: TestModalContainer,
    StreetMap: null,
  };
}
