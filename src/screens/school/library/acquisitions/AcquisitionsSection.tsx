import type { LibraryAcquisition, LibraryItemDetail } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Section } from '../../../../components/layout/Section';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { AcquisitionRow } from './AcquisitionRow';
import { AcquisitionSheet } from './AcquisitionSheet';

export function AcquisitionsSection({
  organizationId,
  item,
}: OrganizationParams & { item: LibraryItemDetail }): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ acquisition?: LibraryAcquisition } | null>(null);
  return (
    <Section title={t('library.acquisition.title')}>
      <RowGroup>
        {item.acquisitions.map(acquisition => (
          <AcquisitionRow
            key={acquisition.id}
            organizationId={organizationId}
            acquisition={acquisition}
            onPress={() => setSheet({ acquisition })}
          />
        ))}
        <ListRow icon="plus" title={t('library.acquisition.add')} onPress={() => setSheet({})} />
      </RowGroup>
      {sheet && (
        <AcquisitionSheet
          {...sheet}
          organizationId={organizationId}
          itemId={item.id}
          title={item.title}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
