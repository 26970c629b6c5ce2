import type { AppServices } from '../../src/platform/appServices';
import { generateId } from '../../src/utils/generateId';
import { createFakeBilling, type FakeBilling } from '../standIn/fakeBilling';
import { createFakeCompass, type FakeCompass } from '../standIn/fakeCompass';
import { createFakeConnectivity, type FakeConnectivity } from '../standIn/fakeConnectivity';
import { createFakeDevicePush, type FakeDevicePush } from '../standIn/fakeDevicePush';
import { createFakeLocation, type FakeLocation } from '../standIn/fakeLocation';

export interface DevServices extends AppServices {
  billing: FakeBilling;
  compass: FakeCompass;
  connectivity: FakeConnectivity;
  location: FakeLocation;
  pushGateway: FakeDevicePush;
}

/** Location and connectivity follow the real adapters until the developer menu overrides them. */
export function createDevServices(realServices: AppServices): DevServices {
  const connectivity = createFakeConnectivity();
  realServices.connectivity.subscribe(connectivity.setConnected);
  return {
    ...realServices,
    billing: createFakeBilling(realServices.clock),
    compass: createFakeCompass(realServices.compass),
    connectivity,
    httpAdapter: connectivity.wrapAdapter(realServices.httpAdapter),
    location: createFakeLocation(realServices.location),
    pushGateway: createFakeDevicePush(generateId()),
  };
}
