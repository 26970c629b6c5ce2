import {
  DARK_PALETTE,
  formatOutletTime,
  formatWallClockTime,
  getOutletStatus,
  getZonedTime,
  OUTLET_TEXTS,
  PRAYERS,
  SKY_COLORS,
  type OrganizationSummary,
  type OutletOptions,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SkyBackground } from '../../../components/artwork/SkyBackground';
import { AppText } from '../../../components/common/AppText';
import { Column, Row } from '../../../components/layout/Flex';
import { RADII } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useNow } from '../../../hooks/useNow';

interface DisplayPreviewProps {
  organization: OrganizationSummary;
  options: OutletOptions;
}

function PreviewTile({
  name,
  time,
  isNext,
}: {
  name: string;
  time: string;
  isNext: boolean;
}): ReactNode {
  const textStyle = { color: isNext ? DARK_PALETTE.onPrimary : DARK_PALETTE.text };
  return (
    <Column isExpanded align="center" gap={0} style={[styles.tile, isNext && styles.nextTile]}>
      <AppText
        variant="label"
        weight="medium"
        allowFontScaling={false}
        numberOfLines={1}
        style={textStyle}
      >
        {name}
      </AppText>
      <AppText isNumeric weight="extrabold" allowFontScaling={false} style={textStyle}>
        {time}
      </AppText>
    </Column>
  );
}

/** A picture of the hall display with the chosen `options`. */
export function DisplayPreview({
  organization: { name, timetable },
  options,
}: DisplayPreviewProps): ReactNode {
  const { language, timeFormat } = options;
  const now = useNow();
  const isWide = useIsWide();
  const { day, dateLine, highlightedPrayer, skyPeriod } = getOutletStatus(timetable, now, language);

  return (
    <View aria-hidden style={[styles.screen, { backgroundColor: SKY_COLORS[skyPeriod].skyline }]}>
      <Column gap={0} style={{ height: isWide ? 200 : 150, padding: 14 }}>
        <SkyBackground period={skyPeriod} maxSkylineScale={isWide ? 1.1 : 0.7} />
        <AppText variant="heading" color="onSky" allowFontScaling={false} numberOfLines={1}>
          {name}
        </AppText>
        <AppText variant="label" weight="medium" color="onSky" allowFontScaling={false}>
          {dateLine}
        </AppText>
        <AppText
          variant={isWide ? 'display' : 'title'}
          color="onSky"
          allowFontScaling={false}
          style={styles.clock}
        >
          {formatWallClockTime(getZonedTime(now, timetable.timeZone), timeFormat, language)}
        </AppText>
      </Column>
      <Row gap={4} style={styles.tiles}>
        {PRAYERS.map(prayer => (
          <PreviewTile
            key={prayer}
            name={OUTLET_TEXTS[language].prayerNames[prayer]}
            time={formatOutletTime(day[prayer].adhan?.time, options)}
            isNext={prayer === highlightedPrayer}
          />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { borderRadius: RADII.control, overflow: 'hidden' },
  clock: { marginTop: 12 },
  tiles: { marginTop: -8, paddingHorizontal: 8, paddingBottom: 8 },
  tile: { paddingVertical: 8, borderRadius: RADII.tile },
  nextTile: { backgroundColor: DARK_PALETTE.primary },
});
