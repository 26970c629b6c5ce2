import { countAttendanceStatuses, type AttendanceSheet } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { STATUS_TONES } from '../attendanceAppearance';
import { AttendanceCountTiles } from '../AttendanceCountTiles';
import { SheetLayout } from './SheetLayout';

export function ReadOnlySheet({
  sheet,
  onRefresh,
}: {
  sheet: AttendanceSheet;
  onRefresh: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const students = sheet.rows.flatMap(({ id, name, record }) =>
    record ? [{ id, name, status: record.status }] : [],
  );
  const counts = countAttendanceStatuses(students.map(student => student.status));
  return (
    <SheetLayout
      registerKey={sheet}
      sheet={sheet}
      toolbar={students.length > 0 && <AttendanceCountTiles counts={counts} />}
    >
      <VirtualList
        items={students}
        getKey={student => student.id}
        renderItem={({ name, status }) => (
          <ListRow
            title={name}
            trailing={
              <StatusLabel label={t(`attendance.statuses.${status}`)} tone={STATUS_TONES[status]} />
            }
          />
        )}
        header={
          students.length > 0 ? (
            <Notice icon="eye-outline" message={t('attendance.readOnly')} />
          ) : undefined
        }
        emptyState={
          <EmptyState
            icon="clipboard-list-outline"
            title={t('attendance.notTaken')}
            message={t('attendance.readOnly')}
          />
        }
        onRefresh={onRefresh}
      />
    </SheetLayout>
  );
}
