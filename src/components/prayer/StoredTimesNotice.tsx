import type { CalendarDate, OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useFormatters';
import { useStoredDateRange } from '../../hooks/useStoredDateRange';
import { selectIsOffline } from '../../store/connectionSlice';
import { useAppSelector } from '../../store/storeHooks';
import { Notice } from '../common/Notice';

interface StoredTimesNoticeProps {
  followedMosque: OrganizationSummary | undefined;
  date: CalendarDate;
}

/** Offline, a `date` after the stored days is calculated even if the mosque has entered it. */
export function StoredTimesNotice({ followedMosque, date }: StoredTimesNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useAppSelector(selectIsOffline);
  const storedRange = useStoredDateRange(followedMosque);

  if (!isOffline || !storedRange || date <= storedRange.endDate) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="clock-alert-outline"
      message={t('prayer.storedTimesEnd', { date: formatDate(storedRange.endDate) })}
    />
  );
}
