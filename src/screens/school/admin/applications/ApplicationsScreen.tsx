import {
  APPLICATION_STATUSES,
  type ApplicationDecision,
  type ApplicationStatus,
  type ReceivedApplication,
  type SchoolStructure,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Column } from '../../../../components/layout/Flex';
import { Screen } from '../../../../components/layout/Screen';
import { LIST_PANE_WIDTH } from '../../../../components/layout/SplitView';
import { EmptyState } from '../../../../components/states/EmptyState';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { SplitViewPlaceholder } from '../../../../components/states/SplitViewPlaceholder';
import { useIsWide } from '../../../../hooks/useIsWide';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useListApplicationsInfiniteQuery } from '../../../../services/applicationsApi';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { ApplicationList } from './ApplicationList';
import { AcceptanceSheet, RejectionSheet } from './DecisionSheets';

interface PendingDecision {
  application: ReceivedApplication;
  status: ApplicationDecision['status'];
}

export function ApplicationsScreen({ route }: RouteScreenProps<'Applications'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const isWide = useIsWide();
  const schoolQuery = useGetSchoolQuery(organizationId);
  const [status, setStatus] = useState<ApplicationStatus>('submitted');
  const [decision, setDecision] = useState<PendingDecision | null>(null);
  const query = useListApplicationsInfiniteQuery({ organizationId, status });
  const submittedCount = query.data?.pages[0]?.submittedCount;
  const DecisionSheet = decision?.status === 'accepted' ? AcceptanceSheet : RejectionSheet;

  function renderEmptyState({ programs }: SchoolStructure): ReactNode {
    const isOpen = programs.some(program => program.isAcceptingApplications);
    return (
      <EmptyState
        icon="file-document-edit-outline"
        title={t(`students.applications.empty.${status}`)}
        message={t(`students.applications.empty.${isOpen ? 'message' : 'closedMessage'}`)}
        action={{
          label: t(isOpen ? 'school.setup.viewPage' : 'students.applications.empty.closedAction'),
          variant: 'secondary',
          to: { screen: isOpen ? 'MosqueDetail' : 'SchoolSetup', params: { organizationId } },
        }}
      />
    );
  }

  return (
    <Screen
      title={t('students.applications.title')}
      subtitle={
        submittedCount ? t('students.applications.waiting', { total: submittedCount }) : undefined
      }
      isScrollable={false}
      toolbar={
        <Column style={isWide && { maxWidth: LIST_PANE_WIDTH }}>
          <SegmentedControl
            accessibilityLabel={t('students.status')}
            options={APPLICATION_STATUSES.map(value => ({
              value,
              label: t(`students.applications.statuses.${value}`),
            }))}
            value={status}
            onChange={setStatus}
          />
        </Column>
      }
    >
      <QueryView
        query={combineQueries(schoolQuery, query)}
        placeholder={<SplitViewPlaceholder listShape={isWide ? 'rows' : 'cards'} />}
      >
        {([school]) => (
          <ApplicationList
            school={school}
            query={query}
            onDecide={(application, nextStatus) => setDecision({ application, status: nextStatus })}
            emptyState={renderEmptyState(school)}
          />
        )}
      </QueryView>
      {decision && (
        <DecisionSheet application={decision.application} onClose={() => setDecision(null)} />
      )}
    </Screen>
  );
}
