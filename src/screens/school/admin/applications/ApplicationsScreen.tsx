import {
  APPLICATION_STATUSES,
  type ApplicationDecision,
  type ApplicationStatus,
  type ReceivedApplication,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { Screen } from '../../../../components/layout/Screen';
import { PagedList } from '../../../../components/lists/PagedList';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useListApplicationsInfiniteQuery } from '../../../../services/applicationsApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { AcceptanceSheet, RejectionSheet } from './DecisionSheets';
import { ReceivedApplicationCard } from './ReceivedApplicationCard';

interface PendingDecision {
  application: ReceivedApplication;
  status: ApplicationDecision['status'];
}

export function ApplicationsScreen({ route }: RouteScreenProps<'Applications'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const today = useSchoolToday(organizationId);
  const [status, setStatus] = useState<ApplicationStatus>('submitted');
  const [decision, setDecision] = useState<PendingDecision | null>(null);
  const query = useListApplicationsInfiniteQuery({ organizationId, status });
  const submittedCount = query.data?.pages[0]?.submittedCount;
  const DecisionSheet = decision?.status === 'accepted' ? AcceptanceSheet : RejectionSheet;

  return (
    <Screen
      title={t('students.applications.title')}
      subtitle={
        submittedCount ? t('students.applications.waiting', { total: submittedCount }) : undefined
      }
      isScrollable={false}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('students.status')}
          options={APPLICATION_STATUSES.map(value => ({
            value,
            label: t(`students.applications.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={query}
        appearance="cards"
        placeholder={<LoadingPlaceholder shape="cards" />}
        getKey={application => application.id}
        renderItem={application => (
          <ReceivedApplicationCard
            application={application}
            today={today}
            onDecide={nextStatus => setDecision({ application, status: nextStatus })}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-document-edit-outline"
            title={t(`students.applications.empty.${status}`)}
            message={t('students.applications.empty.message')}
            action={{
              label: t('school.setup.viewPage'),
              variant: 'secondary',
              to: { screen: 'MosqueDetail', params: { organizationId } },
            }}
          />
        }
      />
      {decision && (
        <DecisionSheet application={decision.application} onClose={() => setDecision(null)} />
      )}
    </Screen>
  );
}
