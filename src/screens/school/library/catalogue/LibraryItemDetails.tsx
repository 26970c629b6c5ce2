import { buildPath, LIBRARY_PATHS, type LoanInput } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { ScrollArea } from '../../../../components/layout/ScrollArea';
import { Section } from '../../../../components/layout/Section';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useQueuedPuts } from '../../../../hooks/useWrite';
import { useGetLibraryItemQuery } from '../../../../services/libraryApi';
import { AcquisitionsSection } from '../acquisitions/AcquisitionsSection';
import { ManagedLoanGroup } from '../loans/ManagedLoanGroup';
import { LibraryItemCard } from './LibraryItemCard';

interface LibraryItemDetailsProps {
  organizationId: string;
  itemId: string;
  onRemoved: () => void;
}

/** Scrolls by itself: it fills a screen on a phone and a pane when wide. */
export function LibraryItemDetails({
  organizationId,
  itemId,
  onRemoved,
}: LibraryItemDetailsProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetLibraryItemQuery({ organizationId, id: itemId });
  const waitingLoanCount = useQueuedPuts<Partial<LoanInput>>(
    buildPath(LIBRARY_PATHS.loans, { organizationId }),
  ).filter(write => write.body.itemId === itemId).length;

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" count={2} />}>
      {item => (
        <ScrollArea onRefresh={query.refetch}>
          <LibraryItemCard
            organizationId={organizationId}
            item={item}
            waitingLoanCount={waitingLoanCount}
            onRemoved={onRemoved}
          />
          {waitingLoanCount > 0 && (
            <Notice
              tone="warning"
              icon="timer-sand"
              message={t('library.loan.waiting', { count: waitingLoanCount })}
            />
          )}
          {item.loans.length > 0 && (
            <Section title={t('library.item.borrowers')}>
              <ManagedLoanGroup
                organizationId={organizationId}
                loans={item.loans}
                subject="student"
              />
            </Section>
          )}
          <AcquisitionsSection organizationId={organizationId} item={item} />
        </ScrollArea>
      )}
    </QueryView>
  );
}
