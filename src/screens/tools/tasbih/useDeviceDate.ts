import type { CalendarDate } from '@riwaq/core';
import { useState } from 'react';
import { useToday } from '../../../hooks/useNow';

/** Today where the device is. A tasbih count belongs to no organization, so it has no other zone. */
export function useDeviceDate(): CalendarDate {
  const [timeZone] = useState(() => new Intl.DateTimeFormat().resolvedOptions().timeZone);
  return useToday(timeZone);
}
