import { formatMoney, listSectionsWithoutRegister, type SectionName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import type { IconName } from '../../../constants/icons';
import type { Tone } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Destination } from '../../../navigation/routeTypes';
import { joinDetails } from '../../../utils/joinDetails';
import { useTeachingSchool } from '../shared/useTeachingSchool';
import type { SchoolDashboardProps } from './dashboardProps';

const MAX_NAMED_CLASS_COUNT = 3;

interface AttentionItem {
  /** The item is listed only above 0. */
  count: number;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  to: Destination;
}

function describeClasses(sections: SectionName[]): string {
  const names = [...new Set(sections.map(section => section.className))];
  return joinDetails(
    ...names.slice(0, MAX_NAMED_CLASS_COUNT),
    names.length > MAX_NAMED_CLASS_COUNT && '…',
  );
}

function useAttentionItems({ params, dashboard, currency }: SchoolDashboardProps): AttentionItem[] {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const { today, applications, fees, pendingVerdictCount } = dashboard;
  const { currentData: school, error } = useTeachingSchool(params.organizationId);
  const sections = school ? listSectionsWithoutRegister(school, today) : [];

  const items: AttentionItem[] = [
    {
      count: !school && error ? 1 : 0,
      icon: 'alert-circle-outline',
      tone: 'neutral',
      title: t('attendance.allRegisters'),
      subtitle: t('attendance.countsFailed'),
      to: { screen: 'Attendance', params },
    },
    {
      count: sections.length,
      icon: 'clipboard-alert-outline',
      tone: 'warning',
      title: t('dashboard.attention.registers', { count: sections.length }),
      subtitle: describeClasses(sections),
      to: { screen: 'Attendance', params },
    },
    {
      count: applications.submittedCount,
      icon: 'file-document-edit-outline',
      tone: 'info',
      title: t('dashboard.attention.applications', { count: applications.submittedCount }),
      subtitle: t('dashboard.attention.oldest', {
        date: formatDate(applications.oldestDate ?? today),
      }),
      to: { screen: 'Applications', params },
    },
    {
      count: fees.overdueStudentCount,
      icon: 'cash-clock',
      tone: 'danger',
      title: t('dashboard.attention.fees', {
        amount: formatMoney(fees.overdueAmount, currency, language),
      }),
      subtitle: t('dashboard.attention.students', { count: fees.overdueStudentCount }),
      to: { screen: 'Fees', params: { ...params, tab: 'charges', status: 'overdue' } },
    },
    {
      count: pendingVerdictCount,
      icon: 'comment-quote-outline',
      tone: 'primary',
      title: t('dashboard.attention.verdicts', { count: pendingVerdictCount }),
      subtitle: t('dashboard.attention.verdictsHint'),
      to: { screen: 'Verdicts', params },
    },
  ];
  return items.filter(item => item.count > 0);
}

/** Today's outstanding work, whichever period is selected. */
export function AttentionSection(props: SchoolDashboardProps): ReactNode {
  const { t } = useTranslation();
  const items = useAttentionItems(props);
  return (
    <Section title={t('dashboard.attention.title')}>
      <RowGroup>
        {items.map(({ icon, tone, title, subtitle, to }) => (
          <ListRow key={icon} icon={icon} tone={tone} title={title} subtitle={subtitle} to={to} />
        ))}
        {items.length === 0 && (
          <ListRow
            icon="check-all"
            tone="success"
            title={t('dashboard.attention.emptyTitle')}
            subtitle={t('dashboard.attention.emptyMessage')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
