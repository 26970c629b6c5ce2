import type { ReceivedApplication, SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { SplitView } from '../../../../components/layout/SplitView';
import { usePagingProps, type PagedQueryState } from '../../../../components/lists/PagedList';
import { VirtualList } from '../../../../components/lists/VirtualList';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useIsWide } from '../../../../hooks/useIsWide';
import { ApplicationCard } from './ApplicationCard';
import { ApplicationDetails } from './ApplicationDetails';
import type { ApplicationProps } from './applicationProps';

interface ApplicationListProps extends Pick<ApplicationProps, 'onDecide'> {
  school: SchoolStructure;
  query: PagedQueryState<ReceivedApplication>;
  emptyState: ReactNode;
}

/** Cards on a phone. When wide, rows beside the selected application. */
export function ApplicationList({ query, emptyState, ...props }: ApplicationListProps): ReactNode {
  const { formatElapsedTime } = useFormatters();
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const listProps = {
    ...usePagingProps(query),
    emptyState,
    getKey: ({ id }: ReceivedApplication) => id,
  };
  const selectedApplication =
    listProps.items.find(({ id }) => id === selectedId) ?? listProps.items[0];

  if (!isWide || !selectedApplication) {
    return (
      <VirtualList
        {...listProps}
        appearance="cards"
        renderItem={application => <ApplicationCard {...props} application={application} />}
      />
    );
  }
  return (
    <SplitView
      list={
        <VirtualList
          {...listProps}
          renderItem={({ id, studentName, programName, submittedAt }) => (
            <ListRow
              leading={<Avatar name={studentName} />}
              title={studentName}
              subtitle={programName}
              trailing={
                <AppText variant="caption" color="secondary">
                  {formatElapsedTime(submittedAt)}
                </AppText>
              }
              isHighlighted={id === selectedApplication.id}
              onPress={() => setSelectedId(id)}
            />
          )}
        />
      }
      detail={<ApplicationDetails {...props} application={selectedApplication} />}
    />
  );
}
