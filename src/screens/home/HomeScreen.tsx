import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { TimetableNotices } from '../../components/prayer/TimetableNotices';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder, PlaceholderBlock } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import {
  useCurrentUser,
  useFollowedOrganizations,
  useHomeMosque,
} from '../../hooks/useCurrentUser';
import { useIsWide } from '../../hooks/useIsWide';
import { useUpcomingSchedule } from '../../hooks/usePrayerSchedule';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import { baseApi } from '../../services/baseApi';
import { useGetFollowedOrganizationsQuery } from '../../services/currentUserApi';
import { useAppDispatch } from '../../store/storeHooks';
import { FastingTimes } from './FastingTimes';
import { HomeBody } from './HomeBody';
import { HomeHero } from './HomeHero';
import { HomeMosquePrompt } from './HomeMosquePrompt';
import { NextPrayerCountdown } from './NextPrayerCountdown';
import { SourceSwitcher, type SourceSwitcherProps } from './SourceSwitcher';
import { TodayPrayersCard, TodayPrayersStrip } from './TodayPrayers';
import { TravelNotice } from './TravelNotice';
import { useTimetableSources } from './useTimetableSources';

function PrayerHome({ source, onSelect }: SourceSwitcherProps): ReactNode {
  const isWide = useIsWide();
  const schedule = useUpcomingSchedule(source.timetable);
  const homeMosque = useHomeMosque();
  const sourceMosque = useFollowedOrganizations().find(({ id }) => id === source.value);
  const travelTimetable = useTravelTimetable();

  return (
    <>
      <HomeHero
        skyPeriod={schedule.skyPeriod}
        heading={<SourceSwitcher source={source} schedule={schedule} onSelect={onSelect} />}
      >
        {schedule.nextCall && <NextPrayerCountdown call={schedule.nextCall} />}
      </HomeHero>
      {!isWide && <TodayPrayersStrip source={source} schedule={schedule} />}
      <HomeBody>
        {!homeMosque && <HomeMosquePrompt followedMosque={sourceMosque} />}
        {homeMosque && sourceMosque && travelTimetable && (
          <TravelNotice travelTimetable={travelTimetable} onShowLocalTimes={() => onSelect(null)} />
        )}
        <TimetableNotices timetable={source.timetable} />
        <FastingTimes timetable={source.timetable} schedule={schedule} />
        {isWide && <TodayPrayersCard source={source} schedule={schedule} />}
      </HomeBody>
    </>
  );
}

function WelcomeHome(): ReactNode {
  const { t } = useTranslation();
  const heading = (
    <>
      <AppText weight="bold" color="gold">
        {t('home.welcome.greeting')}
      </AppText>
      <AppText role="heading" variant="title" color="onSky">
        {useCurrentUser()?.name}
      </AppText>
    </>
  );
  return (
    <>
      <HomeHero skyPeriod="dawn" heading={heading} />
      <HomeBody>
        <Card>
          <EmptyState
            isCompact
            icon="mosque"
            title={t('home.welcome.title')}
            message={t('home.welcome.message')}
            action={{ label: t('home.welcome.action'), icon: 'magnify', to: { screen: 'Mosques' } }}
            secondaryAction={{
              label: t('home.welcome.calculatedTimes'),
              to: { screen: 'PrayerTimes' },
            }}
          />
        </Card>
      </HomeBody>
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const followsQuery = useGetFollowedOrganizationsQuery();
  const sources = useTimetableSources();
  const [selectedValue, setSelectedValue] = useState<string | null>();
  const source = sources.find(({ value }) => value === selectedValue) ?? sources[0];

  function refreshSections(): unknown {
    dispatch(baseApi.util.invalidateTags(['Event', 'Inbox']));
    return followsQuery.refetch();
  }

  if (!followsQuery.currentData) {
    const placeholder = (
      <LoadingPlaceholder>
        {[220, 104, 140].map(height => (
          <PlaceholderBlock key={height} height={height} />
        ))}
      </LoadingPlaceholder>
    );
    return (
      <Screen title={t('home.title')}>
        <QueryView query={followsQuery} placeholder={placeholder}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }
  return (
    <ScreenFrame title={t('home.title')} hasDarkHeader>
      <ScrollArea onRefresh={refreshSections}>
        {source ? <PrayerHome source={source} onSelect={setSelectedValue} /> : <WelcomeHome />}
      </ScrollArea>
    </ScreenFrame>
  );
}
