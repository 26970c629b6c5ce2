import {
  detectRosterLayout,
  hasStudentNameColumn,
  listRosterRows,
  ROSTER_FIELDS,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../../components/common/ChipGroup';
import { ListRow } from '../../../../components/common/ListRow';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { FieldLayout } from '../../../../components/forms/FieldLayout';
import { ColumnMappingList } from '../../../../components/import/ColumnMappingList';
import { DateOrderQuestion } from '../../../../components/import/DateOrderQuestion';
import { RosterProblems } from './RosterProblems';
import type { RosterDraft, RosterDraftControls } from './useRosterDraft';

export function RosterColumnsStep({
  draft,
  openSheet,
  updateDraft,
}: RosterDraftControls & { draft: RosterDraft }): ReactNode {
  const { t } = useTranslation();
  const { spreadsheet, sheet, layout } = draft;
  const rows = listRosterRows(sheet.rows, layout);
  const hasNameColumn = hasStudentNameColumn(layout);

  return (
    <>
      <RowGroup>
        <ListRow
          icon="file-table-outline"
          tone="success"
          title={spreadsheet.fileName || t('students.import.pasted')}
          subtitle={t('students.import.rowCount', { count: rows.length })}
        />
        <SwitchRow
          title={t('students.import.hasHeader')}
          value={layout.headerRowCount > 0}
          onChange={hasHeader =>
            updateDraft({
              layout: {
                ...layout,
                headerRowCount: hasHeader ? detectRosterLayout(sheet.rows).headerRowCount || 1 : 0,
              },
            })
          }
        />
      </RowGroup>
      {spreadsheet.sheets.length > 1 && (
        <FieldLayout label={t('students.import.sheet')}>
          <ChipGroup
            accessibilityLabel={t('students.import.sheet')}
            options={spreadsheet.sheets.map(({ name }, index) => ({ value: index, label: name }))}
            value={spreadsheet.sheets.indexOf(sheet)}
            onChange={index => openSheet(spreadsheet, spreadsheet.sheets[index])}
          />
        </FieldLayout>
      )}
      {draft.isDateOrderAmbiguous && (
        <DateOrderQuestion
          value={draft.chosenDateOrder}
          onChange={chosenDateOrder => updateDraft({ chosenDateOrder })}
        />
      )}
      {!hasNameColumn && <Notice tone="warning" message={t('students.import.chooseNameColumn')} />}
      {hasNameColumn && draft.groups.length === 0 && (
        <>
          <Notice tone="danger" message={t('students.import.noValidRows')} />
          <RosterProblems problems={draft.problems} namesakes={[]} />
        </>
      )}
      <ColumnMappingList
        headers={sheet.rows[layout.headerRowCount - 1]?.cells ?? []}
        rows={rows}
        fieldOptions={ROSTER_FIELDS.map(value => ({
          value,
          label: t(`students.import.fields.${value}`),
        }))}
        fields={layout.fields}
        onChange={fields => updateDraft({ layout: { ...layout, fields } })}
      />
    </>
  );
}
