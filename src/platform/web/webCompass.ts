import { isHeadingInaccurate } from '@riwaq/core';
import type { Compass, CompassReading } from '../compass';

interface SafariOrientationEvent extends DeviceOrientationEvent {
  webkitCompassHeading?: number;
  webkitCompassAccuracy?: number;
}

interface OrientationPermissionApi {
  requestPermission?: () => Promise<PermissionState>;
}

const ACCESS_BY_PERMISSION = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'gestureRequired',
} as const;

/** Undefined without a magnetometer, where `alpha` is null or relative to an arbitrary direction. */
function toCompassReading(event: SafariOrientationEvent): CompassReading | undefined {
  const { absolute, alpha, webkitCompassHeading, webkitCompassAccuracy = 0 } = event;
  // `alpha` increases anticlockwise.
  const deviceHeading = absolute && alpha !== null ? 360 - alpha : webkitCompassHeading;
  if (deviceHeading === undefined) {
    return undefined;
  }
  return {
    magneticHeading: deviceHeading + window.screen.orientation.angle,
    needsCalibration: isHeadingInaccurate(webkitCompassAccuracy),
  };
}

export const webCompass: Compass = {
  async requestAccess() {
    // DeviceOrientationEvent is undefined outside a secure context.
    const permissionApi = window.DeviceOrientationEvent as OrientationPermissionApi | undefined;
    try {
      return ACCESS_BY_PERMISSION[(await permissionApi?.requestPermission?.()) ?? 'granted'];
    } catch {
      // Safari rejects when it would have to prompt outside a user gesture.
      return 'gestureRequired';
    }
  },
  subscribe(listener) {
    const eventName =
      'ondeviceorientationabsolute' in window ? 'deviceorientationabsolute' : 'deviceorientation';

    function handleOrientation(event: DeviceOrientationEvent): void {
      const reading = toCompassReading(event);
      if (reading) {
        listener(reading);
      }
    }

    window.addEventListener(eventName, handleOrientation);
    return () => window.removeEventListener(eventName, handleOrientation);
  },
  InterferenceMonitor: null,
};
