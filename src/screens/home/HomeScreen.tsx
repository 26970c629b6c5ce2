import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/layout/Screen';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { TimetableNotices } from '../../components/prayer/TimetableNotices';
import { EmptyState } from '../../components/states/EmptyState';
import { LoadingPlaceholder, PlaceholderBlock } from '../../components/states/LoadingPlaceholder';
import { QueryView } from '../../components/states/QueryView';
import { useCurrentUser, useHomeMosque } from '../../hooks/useCurrentUser';
import { useIsWide } from '../../hooks/useIsWide';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { useTravelTimetable } from '../../hooks/useTravelTimetable';
import { useGetFollowedOrganizationsQuery } from '../../services/currentUserApi';
import { FastingTimes } from './FastingTimes';
import { HomeBody } from './HomeBody';
import { HomeHero } from './HomeHero';
import { NextPrayerCountdown } from './NextPrayerCountdown';
import { SourceSwitcher, type SourceSwitcherProps } from './SourceSwitcher';
import { TodayPrayersCard, TodayPrayersStrip } from './TodayPrayers';
import { useTimetableSources } from './useTimetableSources';

function PrayerHome({ source, onSelect }: SourceSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const schedule = usePrayerSchedule(source.timetable);
  const isAwayFromHome = useTravelTimetable() !== undefined;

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
        {isAwayFromHome && source.value !== null && (
          <Notice
            icon="navigation-variant-outline"
            message={t('home.travel.message')}
            action={{ label: t('home.travel.action'), onPress: () => onSelect(null) }}
          />
        )}
        <FastingTimes timetable={source.timetable} schedule={schedule} />
        {isWide && <TodayPrayersCard source={source} schedule={schedule} />}
        <TimetableNotices timetable={source.timetable} />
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
  const followsQuery = useGetFollowedOrganizationsQuery();
  const homeMosque = useHomeMosque();
  const sources = useTimetableSources();
  const [selectedValue, setSelectedValue] = useState<string | null>();
  const source = sources.find(({ value }) => value === selectedValue) ?? sources[0];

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
      <ScrollArea onRefresh={followsQuery.refetch}>
        {homeMosque && source ? (
          <PrayerHome source={source} onSelect={setSelectedValue} />
        ) : (
          <WelcomeHome />
        )}
      </ScrollArea>
    </ScreenFrame>
  );
}
