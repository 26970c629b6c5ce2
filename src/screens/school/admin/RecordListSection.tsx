import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import type { SchoolRecordKind } from '../../../services/schoolApi';

interface RecordListSectionProps<Item> {
  kind: Exclude<SchoolRecordKind, 'class'>;
  records: Item[];
  renderRow: (record: Item, openSheet: () => void) => ReactNode;
  /** `record` is undefined when adding one. */
  renderSheet: (record: Item | undefined, closeSheet: () => void) => ReactNode;
}

/** A titled group of set-up records with an Add button, which holds the open sheet. */
export function RecordListSection<Item>({
  kind,
  records,
  renderRow,
  renderSheet,
}: RecordListSectionProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ record?: Item } | null>(null);
  const addLabel = t(`school.records.${kind}.add`);

  return (
    <Section
      title={t(`school.records.${kind}.listTitle`)}
      action={
        records.length > 0
          ? { label: t('common.add'), accessibilityLabel: addLabel, onPress: () => setSheet({}) }
          : undefined
      }
    >
      <RowGroup>
        {records.map(record => renderRow(record, () => setSheet({ record })))}
        {records.length === 0 && (
          <ListRow
            icon="plus"
            title={addLabel}
            subtitle={t(`school.records.${kind}.emptyHint`)}
            onPress={() => setSheet({})}
          />
        )}
      </RowGroup>
      {sheet && renderSheet(sheet.record, () => setSheet(null))}
    </Section>
  );
}
