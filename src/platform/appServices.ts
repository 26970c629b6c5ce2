import type { Clock } from '@riwaq/core';
import type { AxiosAdapter } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';
import type { Billing } from './billing';
import type { Compass } from './compass';
import type { BrowserTab } from './browserTab';
import type { Connectivity } from './connectivity';
import type { DateTimeInputProps } from './dateTimeInput';
import type { DeviceDetails } from './deviceDetails';
import type { DeviceLocale } from './deviceLocale';
import type { FilePicker } from './filePicker';
import type { GridCellInputProps } from './gridCellInput';
import type { FontLoader } from './fontLoader';
import type { Haptics } from './haptics';
import type { InstanceCoordinator } from './instanceCoordinator';
import type { LocationProvider } from './locationProvider';
import type { MediaEmbedProps } from './mediaEmbed';
import type { ModalContainerProps } from './modalContainer';
import type { PushGateway } from './pushGateway';
import type { ReminderScheduler } from './reminderScheduler';
import type { Sharing } from './sharing';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { StreetMapProps } from './streetMap';

/** Every device capability. An entry point constructs the adapters and passes them to <App>. */
export interface AppServices {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  /** Null in a browser, which has no app store. */
  billing: Billing | null;
  /** Null on a phone. */
  browserTab: BrowserTab | null;
  clock: Clock;
  compass: Compass;
  connectivity: Connectivity;
  filePicker: FilePicker;
  fontLoader: FontLoader;
  getDeviceDetails: () => DeviceDetails;
  haptics: Haptics;
  instanceCoordinator: InstanceCoordinator;
  locale: DeviceLocale;
  location: LocationProvider;
  /** Null while no push provider is set up. See docs/messages.md. */
  pushGateway: PushGateway | null;
  /** Null in a browser, which cannot schedule notifications. */
  reminderScheduler: ReminderScheduler | null;
  sharing: Sharing;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  GridCellInput: ComponentType<GridCellInputProps>;
  MediaEmbed: ComponentType<MediaEmbedProps>;
  ModalContainer: ComponentType<ModalContainerProps>;
  /** Null when the build has no Google Maps key. */
  StreetMap: ComponentType<StreetMapProps> | null;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) {
    throw new Error('useAppServices requires an AppServicesContext provider');
  }
  return services;
}
