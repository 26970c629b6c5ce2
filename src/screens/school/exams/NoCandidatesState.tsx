import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';

export function NoCandidatesState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('exams.noCandidates.title')}
      message={t('exams.noCandidates.message')}
    />
  );
}
