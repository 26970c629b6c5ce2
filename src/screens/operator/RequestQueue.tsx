import type { ListingRequest, ListingRequestKind } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkyTile } from '../../components/artwork/SkyTile';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { Row } from '../../components/layout/Flex';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SplitView } from '../../components/layout/SplitView';
import { PagedList } from '../../components/lists/PagedList';
import { Sheet } from '../../components/overlays/Sheet';
import { EmptyState } from '../../components/states/EmptyState';
import { SplitViewPlaceholder } from '../../components/states/SplitViewPlaceholder';
import { useFocusedPolling } from '../../hooks/useFocusedPolling';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import { useListPendingListingRequestsInfiniteQuery } from '../../services/operatorApi';
import { joinDetails } from '../../utils/joinDetails';
import { DecisionButtons } from './DecisionButtons';
import { RequestDetails } from './RequestDetails';

export function RequestQueue({ kind }: { kind: ListingRequestKind }): ReactNode {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const isWide = useIsWide();
  const query = useListPendingListingRequestsInfiniteQuery(kind, useFocusedPolling());
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const requests = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const selectedRequest =
    requests.find(({ id }) => id === selectedId) ?? (isWide ? requests[0] : undefined);
  const clearSelection = (): void => setSelectedId(null);

  function renderRequest({ id, organization, applicant, submittedAt }: ListingRequest): ReactNode {
    return (
      <ListRow
        leading={<SkyTile organizationId={organization.id} width={48} />}
        title={organization.name}
        subtitle={organization.address}
        isHighlighted={id === selectedRequest?.id}
        onPress={() => setSelectedId(id)}
      >
        <AppText variant="caption" color="secondary">
          {joinDetails(applicant.name, formatElapsedTime(submittedAt))}
        </AppText>
      </ListRow>
    );
  }

  const list = (
    <PagedList
      query={query}
      placeholder={<SplitViewPlaceholder listShape="rows" />}
      getKey={request => request.id}
      renderItem={renderRequest}
      emptyState={
        <EmptyState
          icon="check-all"
          tone="success"
          title={t('onboarding.operator.emptyTitle')}
          message={t(`onboarding.operator.emptyMessages.${kind}`)}
        />
      }
    />
  );
  if (requests.length === 0) {
    return list;
  }

  const details = selectedRequest && <RequestDetails request={selectedRequest} />;
  const buttons = selectedRequest && (
    <DecisionButtons
      key={selectedRequest.id}
      request={selectedRequest}
      onDecided={clearSelection}
    />
  );
  return (
    <>
      <SplitView
        list={list}
        detail={
          <Card padding={20} style={{ flexShrink: 1, marginBottom: 24 }}>
            <ScrollArea>{details}</ScrollArea>
            <Row gap={12}>{buttons}</Row>
          </Card>
        }
      />
      {selectedRequest && !isWide && (
        <Sheet
          title={t(`onboarding.operator.reviewTitles.${kind}`)}
          onClose={clearSelection}
          footer={buttons}
        >
          {details}
        </Sheet>
      )}
    </>
  );
}
