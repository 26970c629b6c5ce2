import { countAttendanceStatuses, type AttendanceSheet } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { useAppSelector } from '../../../../store/storeHooks';
import { AttendanceCountTiles } from '../AttendanceCountTiles';
import { ConflictNotice } from '../ConflictNotice';
import { DeleteRegisterButton } from './DeleteRegisterButton';
import { EditableSheetRow } from './EditableSheetRow';
import { SheetLayout } from './SheetLayout';
import { useSheetDraft } from './useSheetDraft';

const SAVE_BUTTON_ICONS = {
  unsaved: undefined,
  queued: 'cloud-upload-outline',
  saved: 'check',
} as const;

interface EditableSheetProps {
  sheet: AttendanceSheet;
  isUnverified: boolean;
  onRefresh: () => unknown;
}

export function EditableSheet({ sheet, isUnverified, onRefresh }: EditableSheetProps): ReactNode {
  const { t } = useTranslation();
  const { rows, hasEdits, state, getStatus, editRow, saveSheet } = useSheetDraft(sheet);
  const hasConflicts = useAppSelector(({ attendance }) => attendance.conflicts.length > 0);

  return (
    <SheetLayout
      registerKey={sheet}
      sheet={sheet}
      hasEdits={hasEdits}
      toolbar={
        <>
          {isUnverified && <Notice message={t('attendance.unverified')} />}
          <AttendanceCountTiles counts={countAttendanceStatuses(rows.map(getStatus))} />
        </>
      }
      footer={
        <Button
          isExpanded
          icon={SAVE_BUTTON_ICONS[state]}
          label={t(`attendance.saveButton.${state}`)}
          isDisabled={state !== 'unsaved'}
          onPress={saveSheet}
        />
      }
    >
      <VirtualList
        items={rows}
        getKey={row => row.id}
        renderItem={row => (
          <EditableSheetRow
            studentId={row.id}
            name={row.name}
            status={getStatus(row)}
            baseVersion={row.record?.version ?? null}
            onEdit={editRow}
          />
        )}
        header={hasConflicts ? <ConflictNotice /> : undefined}
        footer={state === 'saved' ? <DeleteRegisterButton sheet={sheet} /> : undefined}
        emptyState={null}
        onRefresh={onRefresh}
      />
    </SheetLayout>
  );
}
