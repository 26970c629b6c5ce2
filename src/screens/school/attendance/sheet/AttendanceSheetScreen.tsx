import { buildRegisterPath, type AttendanceSheet } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { EmptyState } from '../../../../components/states/EmptyState';
import { QueryView } from '../../../../components/states/QueryView';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { isTransientError, toApiError } from '../../../../services/apiError';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useDateParam } from '../useDateParam';
import { DeleteRegisterButton } from './DeleteRegisterButton';
import { EditableSheet } from './EditableSheet';
import { ReadOnlySheet } from './ReadOnlySheet';
import { SheetLayout } from './SheetLayout';
import { useAttendanceSheet } from './useAttendanceSheet';

function UnavailableSheetState({
  sheet,
  isFuture,
}: {
  sheet: AttendanceSheet;
  isFuture: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (sheet.holidayName !== null) {
    const isDeletable = sheet.canRecord && sheet.rows.some(row => row.record);
    return (
      <>
        <EmptyState
          icon="beach"
          tone="warning"
          title={sheet.holidayName}
          message={t('attendance.holidayMessage')}
        />
        {isDeletable && <DeleteRegisterButton sheet={sheet} />}
      </>
    );
  }
  return isFuture ? (
    <EmptyState
      icon="calendar-clock-outline"
      title={t('attendance.future.title')}
      message={t('attendance.future.message')}
    />
  ) : (
    <EmptyState
      icon="account-group-outline"
      title={t('attendance.noStudents.title')}
      message={t('attendance.noStudents.message')}
    />
  );
}

export function AttendanceSheetScreen({ route }: RouteScreenProps<'AttendanceSheet'>): ReactNode {
  const { organizationId, sectionId, subjectId = null } = route.params;
  const today = useSchoolToday(organizationId);
  const date = useDateParam(organizationId, route.params.date);
  const registerKey = { organizationId, sectionId, subjectId, date };
  const query = useAttendanceSheet(registerKey);

  const isRefused = query.error !== undefined && !isTransientError(toApiError(query.error));
  const sheet = isRefused ? undefined : query.currentData;
  const isFuture = date > today;

  if (!sheet || isFuture || sheet.holidayName !== null || sheet.rows.length === 0) {
    return (
      <SheetLayout registerKey={registerKey} sheet={sheet}>
        <ScrollArea>
          <QueryView query={query}>
            {loadedSheet => <UnavailableSheetState sheet={loadedSheet} isFuture={isFuture} />}
          </QueryView>
        </ScrollArea>
      </SheetLayout>
    );
  }
  return sheet.canRecord ? (
    <EditableSheet
      key={buildRegisterPath(sheet)}
      sheet={sheet}
      isUnverified={query.isUnverified}
      onRefresh={query.refetch}
    />
  ) : (
    <ReadOnlySheet sheet={sheet} onRefresh={query.refetch} />
  );
}
