import type { CalendarDate, OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHomeMosque } from '../../hooks/useCurrentUser';
import { TimetableCard } from './TimetableCard';

interface MosqueTimesCardProps {
  mosque: OrganizationSummary;
  date?: CalendarDate;
  isExpanded?: boolean;
}

export function MosqueTimesCard({ mosque, ...cardProps }: MosqueTimesCardProps): ReactNode {
  const { t } = useTranslation();
  const isHome = useHomeMosque()?.id === mosque.id;
  return (
    <TimetableCard
      {...cardProps}
      title={mosque.name}
      subtitle={isHome ? t('prayer.homeMosque') : t('prayer.following')}
      icon="mosque"
      tone={isHome ? 'primary' : 'neutral'}
      timetable={mosque.timetable}
      to={{ screen: 'MosqueDetail', params: { organizationId: mosque.id } }}
    />
  );
}
