import type { OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SkyTile } from '../../components/artwork/SkyTile';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/layout/Flex';
import { Screen } from '../../components/layout/Screen';
import { JumuahRow } from '../../components/prayer/JumuahRow';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { PrayerTimesRow } from '../../components/prayer/PrayerTimesRow';
import { useFollowedOrganizations } from '../../hooks/useCurrentUser';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';

function MosqueTimesCard({ mosque }: { mosque: OrganizationSummary }): ReactNode {
  const { day } = usePrayerSchedule(mosque.timetable);
  return (
    <Card>
      <Row>
        <SkyTile organizationId={mosque.id} />
        <AppText weight="bold">{mosque.name}</AppText>
        <PrayerSourceLabel source={day.source} />
      </Row>
      <PrayerTimesRow day={day} />
      <JumuahRow timetable={mosque.timetable} date={day.date} />
    </Card>
  );
}

export function PrayerTimesScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('prayer.title')}>
      {useFollowedOrganizations().map(mosque => (
        <MosqueTimesCard key={mosque.id} mosque={mosque} />
      ))}
    </Screen>
  );
}
