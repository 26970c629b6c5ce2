import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatisticTile } from '../../../components/common/StatisticTile';
import { Grid } from '../../../components/layout/Grid';
import { useFormatters } from '../../../hooks/useFormatters';
import { useEnteredDayCount, type OverviewProps } from './useEnteredDayCount';

export function OverviewFigures({ mosque, overview }: OverviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatDate } = useFormatters();
  const { dayCount, isLow } = useEnteredDayCount({ mosque, overview });
  const { lastEnteredDate, newFollowerCount } = overview;

  return (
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
        tone={isLow ? 'warning' : 'success'}
        value={t('profile.overview.dayCount', { count: dayCount })}
        label={
          lastEnteredDate
            ? t('profile.overview.timetableUntil', {
                date: formatDate(lastEnteredDate, 'dayMonthShort'),
              })
            : t('profile.overview.noTimetable')
        }
        to={{ screen: 'TimetableEditor', params: { organizationId: mosque.id } }}
      />
    </Grid>
  );
}
