import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { systemClock } from '@riwaq/core';
import axios from 'axios';
import { lazy } from 'react';
import type { AppServices } from '../appServices';
import { createMemoryTokenStorage, STORAGE_DATABASE_NAME } from '../storage';
import { getWebDeviceDetails } from './getWebDeviceDetails';
import { createTabCoordinator } from './tabCoordinator';
import { webCompass } from './webCompass';
import { webBrowserTab } from './webBrowserTab';
import { webConnectivity } from './webConnectivity';
import { WebDateTimeInput } from './WebDateTimeInput';
import { webFilePicker } from './webFilePicker';
import { WebGridCellInput } from './WebGridCellInput';
import { webFontLoader } from './webFontLoader';
import { webHaptics } from './webHaptics';
import { webLocale } from './webLocale';
import { webLocation } from './webLocation';
import { WebMediaEmbed } from './WebMediaEmbed';
import { WebModalContainer } from './WebModalContainer';
import { webSharing } from './webSharing';

const LazyStreetMap = lazy(async () => ({
  default: (await import('./WebStreetMap')).WebStreetMap,
}));

export function createWebServices(): AppServices {
  return {
    serverUrl: window.location.origin,
    httpAdapter: axios.getAdapter('xhr'),
    billing: null,
    browserTab: webBrowserTab,
    clock: systemClock,
    compass: webCompass,
    connectivity: webConnectivity,
    filePicker: webFilePicker,
    fontLoader: webFontLoader,
    getDeviceDetails: getWebDeviceDetails,
    haptics: webHaptics,
    instanceCoordinator: createTabCoordinator(),
    locale: webLocale,
    location: webLocation,
    pushGateway: null,
    reminderScheduler: null,
    sharing: webSharing,
    storage: createAsyncStorage(STORAGE_DATABASE_NAME),
    tokenStorage: createMemoryTokenStorage('cookie'),
    DateTimeInput: WebDateTimeInput,
    GridCellInput: WebGridCellInput,
    MediaEmbed: WebMediaEmbed,
    ModalContainer: WebModalContainer,
    StreetMap: import.meta.env.GOOGLE_MAPS_WEB_KEY ? LazyStreetMap : null,
  };
}
