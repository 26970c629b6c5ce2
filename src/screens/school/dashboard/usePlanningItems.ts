import { findEndingLastTerm, listUnstaffedSections } from '@riwaq/core';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGetSchoolQuery } from '../../../services/schoolApi';
import { describeClasses, type AttentionItem } from './attentionItem';
import type { SchoolDashboardProps } from './dashboardProps';

/** The set-up that a term's end or a teacher's departure leaves to do. */
export function usePlanningItems({ params, dashboard }: SchoolDashboardProps): AttentionItem[] {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const school = useGetSchoolQuery(params.organizationId).currentData;
  if (!school) {
    return [];
  }
  const { today, unscheduledTermId } = dashboard;
  const items: AttentionItem[] = [];

  const lastTerm = findEndingLastTerm(school.terms, today);
  if (lastTerm) {
    items.push({
      icon: 'calendar-range-outline',
      tone: 'warning',
      title: t('dashboard.attention.addTerm'),
      subtitle: t(`dashboard.attention.${lastTerm.endDate < today ? 'termEnded' : 'termEnds'}`, {
        date: formatDate(lastTerm.endDate),
      }),
      to: { screen: 'SchoolSetup', params },
    });
  }

  const unscheduledTerm = school.terms.find(({ id }) => id === unscheduledTermId);
  if (unscheduledTerm) {
    items.push({
      icon: 'calendar-clock-outline',
      tone: 'warning',
      title: t('dashboard.attention.noTimetable', { name: unscheduledTerm.name }),
      subtitle: t('dashboard.attention.noTimetableHint'),
      to: { screen: 'Schedule', params: { ...params, termId: unscheduledTerm.id } },
    });
  }

  const unstaffedSections = listUnstaffedSections(school);
  if (unstaffedSections[0]) {
    const classIds = new Set(unstaffedSections.map(section => section.classId));
    items.push({
      icon: 'human-male-board',
      tone: 'warning',
      title: t('dashboard.attention.unstaffed', { count: classIds.size }),
      subtitle: describeClasses(unstaffedSections),
      to: { screen: 'SchoolClass', params: { ...params, classId: unstaffedSections[0].classId } },
    });
  }
  return items;
}
