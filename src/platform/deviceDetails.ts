export interface DeviceDetails {
  appVersion: string;
  /** The operating system, or a browser's user agent. */
  system: string;
  /** Null in a browser. */
  model: string | null;
}
