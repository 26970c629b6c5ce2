import type { LibraryAcquisition } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { DataTable, type TableColumn } from '../../../../components/lists/DataTable';
import { usePagingProps } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import type { OrganizationParams } from '../../../../navigation/routeTypes';
import { useListAcquisitionsInfiniteQuery } from '../../../../services/libraryApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolMoney } from '../../shared/useSchoolMoney';
import { BookCell } from '../BookCell';
import { AcquisitionRow } from './AcquisitionRow';
import { AcquisitionSheet } from './AcquisitionSheet';

export function AcquisitionTable({ organizationId }: OrganizationParams): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { formatAmount } = useSchoolMoney(organizationId);
  const [editedAcquisition, setEditedAcquisition] = useState<LibraryAcquisition | null>(null);
  const query = useListAcquisitionsInfiniteQuery(organizationId);
  const pagingProps = usePagingProps(query);

  const columns: TableColumn<LibraryAcquisition>[] = [
    {
      title: t('library.item.title'),
      flex: 4,
      renderCell: ({ title }) => <BookCell title={title} />,
    },
    {
      title: t('library.acquisition.fields.acquiredOn'),
      flex: 2,
      renderCell: ({ acquiredOn }) => formatDate(acquiredOn, 'dayMonthYear'),
    },
    {
      title: t('library.acquisition.fields.source'),
      flex: 3,
      renderCell: ({ source, supplier }) =>
        joinDetails(t(`library.acquisition.sources.${source}`), supplier),
    },
    {
      title: t('library.acquisition.fields.copyCount'),
      isEndAligned: true,
      renderCell: ({ copyCount }) => formatNumber(copyCount),
    },
    {
      title: t('library.acquisition.cost'),
      isEndAligned: true,
      renderCell: ({ cost }) => cost !== null && <AppText isNumeric>{formatAmount(cost)}</AppText>,
    },
  ];

  return (
    <>
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
        {() => (
          <DataTable
            {...pagingProps}
            emptyState={
              <EmptyState
                icon="package-variant"
                title={t('library.empty.acquisitions.title')}
                message={t('library.empty.acquisitions.message')}
              />
            }
            columns={columns}
            getKey={acquisition => acquisition.id}
            getRowAction={acquisition => ({ onPress: () => setEditedAcquisition(acquisition) })}
            renderPhoneRow={acquisition => (
              <AcquisitionRow
                isItemNamed
                organizationId={organizationId}
                acquisition={acquisition}
                onPress={() => setEditedAcquisition(acquisition)}
              />
            )}
          />
        )}
      </QueryView>
      {editedAcquisition && (
        <AcquisitionSheet
          organizationId={organizationId}
          itemId={editedAcquisition.itemId}
          title={editedAcquisition.title}
          acquisition={editedAcquisition}
          onClose={() => setEditedAcquisition(null)}
        />
      )}
    </>
  );
}
