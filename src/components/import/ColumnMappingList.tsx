import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../types/option';
import { joinDetails } from '../../utils/joinDetails';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { StatusLabel } from '../common/StatusLabel';
import { Row } from '../layout/Flex';
import { OptionSheet } from '../overlays/OptionSheet';

const SAMPLE_COUNT = 2;

interface ColumnMappingListProps<Field extends string> {
  headers: string[];
  /** The data rows, from which each column shows its first values. */
  rows: readonly { cells: string[] }[];
  fieldOptions: readonly Option<Field>[];
  /** The field of each column, or null for a column that is not imported. */
  fields: (Field | null)[];
  /** A field belongs to one column, so choosing it also clears its previous column. */
  onChange: (fields: (Field | null)[]) => void;
}

export function ColumnMappingList<Field extends string>({
  headers,
  rows,
  fieldOptions,
  fields,
  onChange,
}: ColumnMappingListProps<Field>): ReactNode {
  const { t } = useTranslation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const ignoredOption = { value: null, label: t('spreadsheets.notImported') };

  function getTitle(columnIndex: number): string {
    return headers[columnIndex] || t('spreadsheets.column', { number: columnIndex + 1 });
  }

  function getSampleText(columnIndex: number): string {
    const values = rows.map(row => row.cells[columnIndex]).filter(Boolean);
    return joinDetails(...values.slice(0, SAMPLE_COUNT)) || t('spreadsheets.emptyColumn');
  }

  function assignField(selectedField: Field | null): void {
    const clearedFields = fields.map(field => (field === selectedField ? null : field));
    onChange(clearedFields.map((field, index) => (index === editedIndex ? selectedField : field)));
  }

  return (
    <>
      <RowGroup>
        {fields.map((field, columnIndex) => (
          <ListRow
            key={columnIndex}
            title={getTitle(columnIndex)}
            subtitle={getSampleText(columnIndex)}
            onPress={() => setEditedIndex(columnIndex)}
            trailing={
              <Row gap={4} style={{ maxWidth: '50%' }}>
                <StatusLabel
                  tone={field ? 'primary' : 'neutral'}
                  label={(fieldOptions.find(({ value }) => value === field) ?? ignoredOption).label}
                />
                <Icon name="chevron-down" size={18} color="secondary" />
              </Row>
            }
          />
        ))}
      </RowGroup>
      {editedIndex !== null && (
        <OptionSheet<Field | null>
          title={t('spreadsheets.columnQuestion', { column: getTitle(editedIndex) })}
          options={[ignoredOption, ...fieldOptions]}
          value={fields[editedIndex]}
          onSelect={assignField}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
