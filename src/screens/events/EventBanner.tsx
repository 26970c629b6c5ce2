import {
  createCalculatedTimetable,
  getSkyPeriod,
  type CalculationSettings,
  type CommunityEvent,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { AppText } from '../../components/common/AppText';
import { Column } from '../../components/layout/Flex';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';

/** The method shifts dawn and dusk by minutes, which is too little to matter for a picture. */
const SKY_CALCULATION: CalculationSettings = { method: 'MuslimWorldLeague', asrSchool: 'standard' };

/** The event's title on the sky of the hour at which it starts. */
export function EventBanner({
  event,
  isLarge = false,
}: {
  event: CommunityEvent;
  isLarge?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  const { formatInstant } = useFormatters();
  const period = getSkyPeriod(
    createCalculatedTimetable(event, SKY_CALCULATION),
    new Date(event.startsAt),
  );

  return (
    <Column
      gap={4}
      style={[styles.banner, isLarge && styles.largeBanner, { borderColor: colors.border }]}
    >
      <SkyBackground period={period} maxSkylineScale={isLarge ? 1.3 : 0.62} />
      <AppText variant={isLarge ? 'body' : 'caption'} weight="bold" color="onSky">
        {joinDetails(formatInstant(event.startsAt, event.timeZone), event.organizationName)}
      </AppText>
      <AppText
        role="heading"
        aria-level={2}
        variant={isLarge ? 'largeTitle' : 'title'}
        color="onSky"
      >
        {event.title}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: {
    padding: 20,
    paddingBottom: 104,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    overflow: 'hidden',
  },
  largeBanner: { minHeight: 260, padding: 32, paddingEnd: 320 },
});
