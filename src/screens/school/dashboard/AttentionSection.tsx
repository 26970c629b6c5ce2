import { formatMoney, listSectionsWithoutRegister } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGetPortalOverviewQuery } from '../../../services/profileApi';
import { useTeachingSchool } from '../shared/useTeachingSchool';
import { describeClasses, type AttentionItem } from './attentionItem';
import type { SchoolDashboardProps } from './dashboardProps';
import { usePlanningItems } from './usePlanningItems';

function useAttentionItems({ params, dashboard, currency }: SchoolDashboardProps): AttentionItem[] {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const { today, applications, fees, pendingVerdictCount } = dashboard;
  const { currentData: school, error } = useTeachingSchool(params.organizationId);
  const sections = school ? listSectionsWithoutRegister(school, today) : [];
  const unconfirmedCount =
    useGetPortalOverviewQuery(params.organizationId).currentData?.unconfirmedMemberCount ?? 0;

  const items: (AttentionItem & { count: number })[] = [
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
      count: unconfirmedCount,
      icon: 'account-clock-outline',
      tone: 'info',
      title: t('team.unconfirmedCount', { count: unconfirmedCount }),
      subtitle: t('profile.overview.confirmHint'),
      to: { screen: 'Team', params: { ...params, view: 'invitations' } },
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
  const items = [...usePlanningItems(props), ...useAttentionItems(props)];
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
