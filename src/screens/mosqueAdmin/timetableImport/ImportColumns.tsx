import {
  DAY_TIME_FIELDS,
  swapAdhanAndIqamah,
  TIMETABLE_DATE_FIELDS,
  type ParsedTimetable,
  type TimetableColumnField,
  type TimetableMapping,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { ColumnMappingList } from '../../../components/import/ColumnMappingList';
import { Section } from '../../../components/layout/Section';
import type { Option } from '../../../types/option';
import { describeTimeField } from '../timetable/timetableTexts';

const TIME_KINDS = ['adhan', 'iqamah'] as const;

interface ImportColumnsProps {
  parsed: ParsedTimetable;
  onChange: (mapping: TimetableMapping) => void;
}

export function ImportColumns({
  parsed: { headers, rows, mapping },
  onChange,
}: ImportColumnsProps): ReactNode {
  const { t } = useTranslation();
  const mappedKinds = TIME_KINDS.filter(kind => mapping.some(field => field?.endsWith(kind)));
  const fieldOptions: Option<TimetableColumnField>[] = [
    ...DAY_TIME_FIELDS.map(value => ({ value, label: describeTimeField(value) })),
    ...(['suhoorEnd', ...TIMETABLE_DATE_FIELDS] as const).map(value => ({
      value,
      label: t(`timetableImport.fields.${value}`),
    })),
  ];

  return (
    <Section title={t('timetableImport.columns')}>
      {mappedKinds.length === 1 && (
        <SegmentedControl
          accessibilityLabel={t('timetableImport.kinds.label')}
          options={TIME_KINDS.map(value => ({ value, label: t(`timetableImport.kinds.${value}`) }))}
          value={mappedKinds[0]}
          onChange={kind =>
            onChange(mappedKinds.includes(kind) ? mapping : swapAdhanAndIqamah(mapping))
          }
        />
      )}
      <ColumnMappingList
        headers={headers}
        rows={rows}
        fieldOptions={fieldOptions}
        fields={mapping}
        onChange={onChange}
      />
    </Section>
  );
}
