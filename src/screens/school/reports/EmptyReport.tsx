import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';

export function EmptyReport({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="file-chart-outline" title={t('reports.empty.title')} message={message} />
  );
}
