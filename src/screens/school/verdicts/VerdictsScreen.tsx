import { VERDICT_STATUSES, type Verdict, type VerdictStatus } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../../components/common/SegmentedControl';
import { Screen } from '../../../components/layout/Screen';
import { PagedList } from '../../../components/lists/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { useListVerdictsInfiniteQuery } from '../../../services/verdictsApi';
import { ReceivedVerdictCard } from './ReceivedVerdictCard';
import { VerdictRejectionSheet } from './VerdictRejectionSheet';

export function VerdictsScreen({ route }: RouteScreenProps<'Verdicts'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const [status, setStatus] = useState<VerdictStatus>('pending');
  const [verdictToReject, setVerdictToReject] = useState<Verdict | null>(null);

  return (
    <Screen
      isNarrow
      title={t('verdicts.title')}
      subtitle={t('verdicts.queue.subtitle')}
      isScrollable={false}
      toolbar={
        <SegmentedControl
          accessibilityLabel={t('students.status')}
          options={VERDICT_STATUSES.map(value => ({
            value,
            label: t(`verdicts.statuses.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
    >
      <PagedList
        query={useListVerdictsInfiniteQuery({ organizationId, status })}
        appearance="cards"
        placeholder={<LoadingPlaceholder shape="cards" />}
        getKey={verdict => verdict.studentId}
        renderItem={verdict => (
          <ReceivedVerdictCard
            organizationId={organizationId}
            verdict={verdict}
            onReject={() => setVerdictToReject(verdict)}
          />
        )}
        emptyState={
          <EmptyState
            icon="comment-quote-outline"
            title={t(`verdicts.queue.empty.${status}`)}
            message={t('verdicts.queue.empty.message')}
          />
        }
      />
      {verdictToReject && (
        <VerdictRejectionSheet
          organizationId={organizationId}
          verdict={verdictToReject}
          onClose={() => setVerdictToReject(null)}
        />
      )}
    </Screen>
  );
}
