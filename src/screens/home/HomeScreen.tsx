import { findCountdownTarget } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Screen } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { StoredTimesNotice } from '../../components/prayer/StoredTimesNotice';
import { TimetableNotices } from '../../components/prayer/TimetableNotices';
import { BlocksPlaceholder } from '../../components/states/BlocksPlaceholder';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryView } from '../../components/states/QueryView';
import { useCurrentUser, useFollowedOrganization, useHomeMosque } from '../../hooks/useCurrentUser';
import { useIsWide } from '../../hooks/useIsWide';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import { baseApi } from '../../services/baseApi';
import { useGetFollowedOrganizationsQuery } from '../../services/currentUserApi';
import { refreshDevicePosition } from '../../store/locationThunks';
import { useAppDispatch } from '../../store/storeHooks';
import { FastingTimes } from './FastingTimes';
import { HomeBody } from './HomeBody';
import { HomeDistanceNotice } from './HomeDistanceNotice';
import { HomeHero } from './HomeHero';
import { HomeMosquePrompt } from './HomeMosquePrompt';
import { NextPrayerCountdown } from './NextPrayerCountdown';
import { SourceSwitcher, type SourceSwitcherProps } from './SourceSwitcher';
import { TodayPrayersCard, TodayPrayersStrip } from './TodayPrayers';
import { TravelNotice } from './TravelNotice';
import { useTimetableSources } from './useTimetableSources';

function PrayerHome({ source, onSelect }: SourceSwitcherProps): ReactNode {
  const isWide = useIsWide();
  const schedule = usePrayerSchedule(source.timetable);
  const countdownTarget = findCountdownTarget(source.timetable, schedule.now, schedule.nextCall);
  const homeMosque = useHomeMosque();
  const sourceMosque = useFollowedOrganization(source.value);
  const travelTimetable = useTravelTimetable();

  return (
    <>
      <HomeHero
        skyPeriod={schedule.skyPeriod}
        heading={<SourceSwitcher source={source} schedule={schedule} onSelect={onSelect} />}
      >
        {countdownTarget && <NextPrayerCountdown target={countdownTarget} />}
      </HomeHero>
      {!isWide && <TodayPrayersStrip source={source} schedule={schedule} />}
      <HomeBody>
        <StoredTimesNotice followedMosque={sourceMosque} date={schedule.day.date} />
        {!homeMosque && <HomeMosquePrompt followedMosque={sourceMosque} />}
        {homeMosque && sourceMosque && travelTimetable && (
          <TravelNotice travelTimetable={travelTimetable} onShowLocalTimes={() => onSelect(null)} />
        )}
        {homeMosque && !sourceMosque && (
          <HomeDistanceNotice
            homeMosque={homeMosque}
            position={source.timetable}
            onShowHomeTimes={() => onSelect(homeMosque.id)}
          />
        )}
        <TimetableNotices timetable={source.timetable} followedMosque={sourceMosque} />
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
    dispatch(refreshDevicePosition()).catch(console.error);
    return followsQuery.refetch();
  }

  if (!followsQuery.currentData) {
    return (
      <Screen title={t('home.title')}>
        <QueryView
          query={followsQuery}
          placeholder={<BlocksPlaceholder heights={[220, 104, 140]} />}
        >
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
