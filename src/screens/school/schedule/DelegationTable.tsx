import type { CalendarDate, DateRange, Delegation } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { DataTable } from '../../../components/lists/DataTable';
import type { VirtualListProps } from '../../../components/lists/VirtualList';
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

function renderPerson(name: string): ReactNode {
  return (
    <Row gap={12}>
      <Avatar name={name} size={32} />
      <AppText weight="bold" style={{ flexShrink: 1 }}>
        {name}
      </AppText>
    </Row>
  );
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
          renderCell: item => renderPerson(item.absentTeacherName),
        },
        {
          title: t('schedule.delegation.substitute'),
          flex: 2,
          renderCell: item => renderPerson(item.substituteName),
        },
        { title: t('schedule.delegation.dates'), flex: 2.5, renderCell: formatDateRange },
        { title: t('schedule.delegation.note'), flex: 3, renderCell: item => item.note },
        { title: t('schedule.delegation.status'), isEndAligned: true, renderCell: renderPhase },
      ]}
      renderPhoneRow={delegation => (
        <ListRow
          {...getRowAction?.(delegation)}
          leading={<Avatar name={delegation.substituteName} />}
          title={delegation.substituteName}
          subtitle={t('schedule.coveringFor', { name: delegation.absentTeacherName })}
          trailing={renderPhase(delegation)}
        >
          <AppText variant="caption" weight="semibold">
            {formatDateRange(delegation)}
          </AppText>
          {delegation.note !== '' && (
            <AppText variant="caption" color="secondary">
              {delegation.note}
            </AppText>
          )}
        </ListRow>
      )}
    />
  );
}
