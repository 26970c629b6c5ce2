/** An inbox mixes organizations in several zones, so its dates are in the reader's own. */
export const READER_TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
