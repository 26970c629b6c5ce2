/** Only for dates that belong to no organization. An organization's dates use its own zone. */
export const DEVICE_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
