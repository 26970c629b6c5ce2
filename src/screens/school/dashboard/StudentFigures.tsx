import type { StudentStatus } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Destination } from '../../../navigation/routeTypes';
import { ENROLMENT_CHANGE_APPEARANCES } from '../shared/enrolmentAppearance';
import type { DashboardProps } from './dashboardProps';
import { FigureRow } from './FigureRow';

export function StudentFigures({ params, dashboard }: DashboardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { activeCount, joinedCount, graduatedCount, withdrawnCount } = dashboard.students;
  const period = t(`dashboard.inPeriod.${dashboard.period}`);
  const toStudents = (status: StudentStatus): Destination => ({
    screen: 'Students',
    params: { ...params, status },
  });

  return (
    <Section title={t('students.title')}>
      <RowGroup>
        <FigureRow
          icon="account-group-outline"
          tone="primary"
          title={t('dashboard.students.enrolled')}
          value={formatNumber(activeCount)}
          to={toStudents('active')}
        />
        <FigureRow
          {...ENROLMENT_CHANGE_APPEARANCES.joined}
          title={t('dashboard.students.joined', { period })}
          value={formatNumber(joinedCount)}
          to={toStudents('active')}
        />
        <FigureRow
          {...ENROLMENT_CHANGE_APPEARANCES.graduated}
          title={t('dashboard.students.graduated', { period })}
          value={formatNumber(graduatedCount)}
          to={toStudents('alumni')}
        />
        <FigureRow
          {...ENROLMENT_CHANGE_APPEARANCES.withdrawn}
          title={t('dashboard.students.withdrawn', { period })}
          value={formatNumber(withdrawnCount)}
          to={toStudents('withdrawn')}
        />
      </RowGroup>
    </Section>
  );
}
