import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Section } from '../../../components/layout/Section';
import { useTimetableDraft } from '../timetable/useTimetableDraft';
import { useEnteredDayCount, type OverviewProps } from './useEnteredDayCount';

/** Renders nothing when no task is pending. */
export function PendingTasksSection({ mosque, overview }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const hasDraft = useTimetableDraft(mosque.id).draft.size > 0;
  const { dayCount, isLow } = useEnteredDayCount({ mosque, overview });
  const isTimetableEnding = dayCount > 0 && isLow;
  const { unconfirmedMemberCount } = overview;
  const params = { organizationId: mosque.id };

  if (!hasDraft && !isTimetableEnding && unconfirmedMemberCount === 0) {
    return null;
  }
  return (
    <Section title={t('dashboard.attention.title')}>
      <RowGroup>
        {hasDraft && (
          <ListRow
            icon="clock-edit-outline"
            tone="danger"
            title={t('profile.overview.draft.title')}
            subtitle={t('profile.overview.draft.message')}
            to={{ screen: 'TimetableEditor', params }}
          />
        )}
        {isTimetableEnding && (
          <ListRow
            icon="calendar-alert-outline"
            tone="warning"
            title={t('profile.overview.timetableLow.title')}
            subtitle={t('profile.overview.timetableLow.message')}
            to={{ screen: 'TimetableImport', params }}
          />
        )}
        {unconfirmedMemberCount > 0 && (
          <ListRow
            icon="account-clock-outline"
            tone="info"
            title={t('team.unconfirmedCount', { count: unconfirmedMemberCount })}
            subtitle={t('profile.overview.confirmHint')}
            to={{ screen: 'Team', params: { ...params, view: 'invitations' } }}
          />
        )}
      </RowGroup>
    </Section>
  );
}
