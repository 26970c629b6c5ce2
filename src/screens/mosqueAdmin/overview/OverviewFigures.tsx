import { countDaysBetween, type OrganizationDetail, type PortalOverview } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { Grid } from '../../../components/layout/Grid';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';

const LOW_TIMETABLE_DAY_COUNT = 21;

interface OverviewFiguresProps {
  mosque: OrganizationDetail;
  overview: PortalOverview;
}

/** Followers and the timetable's reach, then whatever needs the admin's attention. */
export function OverviewFigures({ mosque, overview }: OverviewFiguresProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatters();
  const today = useToday(mosque.timetable.timeZone);
  const { lastEnteredDate, newFollowerCount, unconfirmedMemberCount } = overview;
  const params = { organizationId: mosque.id };
  const dayCount = lastEnteredDate ? countDaysBetween(today, lastEnteredDate) + 1 : 0;
  const isTimetableLow = dayCount <= LOW_TIMETABLE_DAY_COUNT;

  return (
    <>
      <Grid columnCount={2}>
        <StatisticTile
          icon="account-heart-outline"
          value={formatNumber(mosque.followerCount)}
          label={
            newFollowerCount > 0
              ? t('profile.overview.followersWithNew', { number: formatNumber(newFollowerCount) })
              : t('profile.overview.followers')
          }
        />
        <StatisticTile
          icon="calendar-check-outline"
          tone={isTimetableLow ? 'warning' : 'success'}
          value={t('profile.overview.dayCount', { count: dayCount })}
          label={
            lastEnteredDate
              ? t('profile.overview.timetableUntil', {
                  date: formatDate(lastEnteredDate, 'dayMonthShort'),
                })
              : t('profile.overview.noTimetable')
          }
          to={{ screen: 'TimetableEditor', params }}
        />
      </Grid>
      <RowGroup>
        {dayCount > 0 && isTimetableLow && (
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
        <ListRow
          icon="monitor"
          tone="success"
          title={t('profile.overview.outlets.title')}
          subtitle={t('profile.overview.outlets.message')}
          to={{ screen: 'Outlets', params }}
        />
      </RowGroup>
    </>
  );
}
