import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components/layout/Section';
import { useListApprovedVerdictsInfiniteQuery } from '../../../services/verdictsApi';
import { VerdictCard } from './VerdictCard';

const PREVIEW_COUNT = 2;

/** For a school's public page: its newest approved verdicts. Renders nothing while it has none. */
export function SchoolVerdicts({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const { currentData } = useListApprovedVerdictsInfiniteQuery(organizationId);
  const verdicts = currentData?.pages[0]?.items ?? [];
  if (verdicts.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('verdicts.public.title')}
      action={
        verdicts.length > PREVIEW_COUNT
          ? { label: t('common.all'), to: { screen: 'SchoolVerdicts', params: { organizationId } } }
          : undefined
      }
    >
      {verdicts.slice(0, PREVIEW_COUNT).map(verdict => (
        <VerdictCard key={verdict.studentId} verdict={verdict} />
      ))}
    </Section>
  );
}
