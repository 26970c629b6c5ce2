import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '@riwaq/core';
import axios from 'axios';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { AppServices } from '../appServices';
import { bundledFontLoader } from '../fontLoader';
import { STORAGE_DATABASE_NAME } from '../storage';
import { getNativeDeviceDetails } from './getNativeDeviceDetails';
import { createKeychainTokenStorage } from './keychainTokenStorage';
import { nativeBilling } from './nativeBilling';
import { nativeCompass } from './nativeCompass';
import { nativeConnectivity } from './nativeConnectivity';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { nativeFilePicker } from './nativeFilePicker';
import { NativeGridCellInput } from './NativeGridCellInput';
import { nativeHaptics } from './nativeHaptics';
import { nativeLocale } from './nativeLocale';
import { nativeLocation } from './nativeLocation';
import { NativeMediaEmbed } from './NativeMediaEmbed';
import { NativeModalContainer } from './NativeModalContainer';
import { nativeReminderScheduler } from './nativeReminderScheduler';
import { nativeSharing } from './nativeSharing';
import { NativeStreetMap } from './NativeStreetMap';
import { createSingleInstanceCoordinator } from './singleInstanceCoordinator';

export function createNativeServices(serverUrl: string): AppServices {
  const mapsKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_IOS_KEY : Config.GOOGLE_MAPS_ANDROID_KEY;
  return {
    serverUrl,
    httpAdapter: axios.getAdapter('xhr'),
    billing: nativeBilling,
    browserTab: null,
    clock: systemClock,
    compass: nativeCompass,
    connectivity: nativeConnectivity,
    filePicker: nativeFilePicker,
    fontLoader: bundledFontLoader,
    getDeviceDetails: getNativeDeviceDetails,
    haptics: nativeHaptics,
    instanceCoordinator: createSingleInstanceCoordinator(),
    locale: nativeLocale,
    location: nativeLocation,
    pushGateway: null,
    reminderScheduler: nativeReminderScheduler,
    sharing: nativeSharing,
    storage: createAsyncStorage(STORAGE_DATABASE_NAME),
    tokenStorage: createKeychainTokenStorage(),
    DateTimeInput: NativeDateTimeInput,
    GridCellInput: NativeGridCellInput,
    MediaEmbed: NativeMediaEmbed,
    ModalContainer: NativeModalContainer,
    StreetMap: mapsKey ? NativeStreetMap : null,
  };
}
