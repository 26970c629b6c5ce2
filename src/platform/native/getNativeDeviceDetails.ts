import DeviceInfo from 'react-native-device-info';
import type { DeviceDetails } from '../deviceDetails';

export function getNativeDeviceDetails(): DeviceDetails {
  return {
    appVersion: `${DeviceInfo.getVersion()} (${DeviceInfo.getBuildNumber()})`,
    system: `${DeviceInfo.getSystemName()} ${DeviceInfo.getSystemVersion()}`,
    model: `${DeviceInfo.getBrand()} ${DeviceInfo.getModel()}`,
  };
}
