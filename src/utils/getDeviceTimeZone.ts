/**
 * Only for dates that belong to no organization, since an organization's dates use its own zone.
 * The result changes while the app runs if the user travels.
 */
export function getDeviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}
