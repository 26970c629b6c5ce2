import type { CalculationComparison, CalendarDate, ParsedTimetable } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { joinDetails } from '../../../utils/joinDetails';

interface ImportNoticesProps {
  parsed: ParsedTimetable;
  comparison: CalculationComparison;
  today: CalendarDate;
}

/** What concerns the whole file. Problems of single rows are listed by ImportProblems. */
export function ImportNotices({
  parsed: { status, isMappingInferred, missingPrayers, skippedTimeColumns },
  comparison: { days, hasPrefilledAdhans, divergentDayCount },
  today,
}: ImportNoticesProps): ReactNode {
  const { t } = useTranslation();
  if (status === 'noPrayerColumn' || status === 'noDateColumn' || status === 'unansweredQuestion') {
    return <Notice tone="warning" message={t(`timetableImport.notices.${status}`)} />;
  }
  if (days.length === 0) {
    return <Notice tone="danger" message={t('timetableImport.notices.noDays')} />;
  }
  const prayers = joinDetails(...missingPrayers.map(prayer => t(`prayer.names.${prayer}`)));
  return (
    <>
      {days.every(day => day.date < today) && (
        <Notice tone="warning" message={t('timetableImport.notices.past')} />
      )}
      {divergentDayCount > 0 && (
        <Notice
          tone="warning"
          message={t('timetableImport.notices.divergent', { count: divergentDayCount })}
        />
      )}
      {isMappingInferred && (
        <Notice tone="warning" message={t('timetableImport.notices.inferred')} />
      )}
      {skippedTimeColumns.length > 0 && (
        <Notice
          message={t('timetableImport.notices.skippedColumns', {
            columns: joinDetails(...skippedTimeColumns),
          })}
        />
      )}
      {missingPrayers.length > 0 && (
        <Notice tone="warning" message={t('timetableImport.notices.missingPrayers', { prayers })} />
      )}
      {hasPrefilledAdhans && <Notice message={t('timetableImport.notices.prefilled')} />}
    </>
  );
}
