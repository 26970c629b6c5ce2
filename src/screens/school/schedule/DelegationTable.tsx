import type { CalendarDate, DateRange, Delegation } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { Notice } from '../../../components/common/Notice';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { DataTable } from '../../../components/lists/DataTable';
import type { VirtualListProps } from '../../../components/lists/VirtualList';
import { PersonCell } from '../shared/PersonCell';
import { PersonSummary } from '../shared/PersonSummary';
import { useDateRangeFormatter } from '../shared/useDateRangeFormatter';

const PHASE_TONES = { current: 'success', upcoming: 'info', past: 'neutral' } as const;

interface DelegationTableProps extends Pick<
  VirtualListProps<Delegation>,
  'emptyState' | 'onRefresh'
> {
  /** Latest first. */
  delegations: Delegation[];
  today: CalendarDate;
  onEdit?: (delegation: Delegation) => void;
}

function getPhase(
  { startDate, endDate }: DateRange,
  today: CalendarDate,
): keyof typeof PHASE_TONES {
  if (endDate < today) {
    return 'past';
  }
  return startDate > today ? 'upcoming' : 'current';
}

export function DelegationTable({
  delegations,
  today,
  onEdit,
  ...listProps
}: DelegationTableProps): ReactNode {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const listByPhase = (phase: keyof typeof PHASE_TONES): Delegation[] =>
    delegations.filter(delegation => getPhase(delegation, today) === phase);
  const getRowAction =
    onEdit && ((delegation: Delegation) => ({ onPress: () => onEdit(delegation) }));

  function renderPhase(delegation: Delegation): ReactNode {
    const phase = getPhase(delegation, today);
    return (
      <StatusLabel tone={PHASE_TONES[phase]} label={t(`schedule.delegation.phases.${phase}`)} />
    );
  }

  return (
    <DataTable
      {...listProps}
      items={[
        ...listByPhase('current'),
        ...listByPhase('upcoming').reverse(),
        ...listByPhase('past'),
      ]}
      getKey={delegation => delegation.id}
      getRowAction={getRowAction}
      columns={[
        {
          title: t('schedule.delegation.absentTeacher'),
          flex: 2,
          renderCell: item => <PersonCell name={item.absentTeacherName} />,
        },
        {
          title: t('schedule.delegation.substitute'),
          flex: 2,
          renderCell: item => <PersonCell name={item.substituteName} />,
        },
        { title: t('schedule.delegation.dates'), flex: 2.5, renderCell: formatDateRange },
        {
          title: t('schedule.delegation.note'),
          flex: 3,
          renderCell: item => <AppText style={{ flex: 1 }}>{item.note}</AppText>,
        },
        { title: t('schedule.delegation.status'), isEndAligned: true, renderCell: renderPhase },
      ]}
      renderPhoneRow={delegation => (
        <Card {...getRowAction?.(delegation)} style={{ borderWidth: 0 }}>
          <Row>
            <AppText variant="heading" style={{ flex: 1 }}>
              {formatDateRange(delegation)}
            </AppText>
            {renderPhase(delegation)}
          </Row>
          <PersonSummary
            name={delegation.substituteName}
            description={t('schedule.coveringFor', { name: delegation.absentTeacherName })}
          />
          {delegation.note !== '' && (
            <Notice tone="neutral" icon="comment-text-outline" message={delegation.note} />
          )}
        </Card>
      )}
    />
  );
}
