import type { FeeCharge } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { TextButton } from '../../../components/common/TextButton';
import { Row } from '../../../components/layout/Flex';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { ChargeRow } from './ChargeRow';

const INITIAL_ROW_COUNT = 4;
const ADDED_ROW_COUNT = 12;

/** One student's charges, of which a long list starts with the first few. */
export function ChargeRowGroup({
  organizationId,
  charges,
}: OrganizationParams & { charges: FeeCharge[] }): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <RowGroup>
      {charges.slice(0, rowCount).map(charge => (
        <ChargeRow key={charge.id} organizationId={organizationId} charge={charge} />
      ))}
      {charges.length > rowCount && (
        <Row justify="center">
          <TextButton
            label={t('common.loadMore')}
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        </Row>
      )}
    </RowGroup>
  );
}
