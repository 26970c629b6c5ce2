import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';

export function NoAssignedStudentsState(): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="account-group-outline"
      title={t('lessons.noStudents.title')}
      message={t('lessons.noStudents.message')}
    />
  );
}
