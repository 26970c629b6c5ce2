import { version } from '../../../package.json';
import type { DeviceDetails } from '../deviceDetails';

export function getWebDeviceDetails(): DeviceDetails {
  return { appVersion: version, system: navigator.userAgent, model: null };
}
