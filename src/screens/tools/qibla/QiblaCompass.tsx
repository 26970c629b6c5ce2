import {
  calculateMagneticDeclination,
  calculateQiblaBearing,
  roundBearing,
  type Coordinates,
} from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Column } from '../../../components/layout/Flex';
import { GUTTER } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { useAppServices } from '../../../platform/appServices';
import { CompassNotice } from './CompassNotice';
import { QiblaDial } from './QiblaDial';
import { TurnGuidance } from './TurnGuidance';
import { useCompass } from './useCompass';

/** Leaves room for the readout: beside the dial when wide, and below it on a phone. */
function useDialSize(): number {
  const { width, height } = useWindowDimensions();
  return useIsWide()
    ? Math.min(width * 0.36, height * 0.62)
    : Math.min(width - 2 * GUTTER, height * 0.42);
}

export function QiblaCompass({ position }: { position: Coordinates }): ReactNode {
  const { t } = useTranslation();
  const { clock, compass } = useAppServices();
  const isWide = useIsWide();
  const dialSize = useDialSize();
  const bearing = calculateQiblaBearing(position);
  const declination = useMemo(
    () => calculateMagneticDeclination(position, clock.getNow()),
    [position, clock],
  );
  const { status, heading, isRunning, requestAccess } = useCompass(declination);
  const [hasInterference, setHasInterference] = useState(false);

  return (
    <Column
      align="center"
      justify="space-evenly"
      gap={20}
      style={[styles.content, isWide && styles.wideContent]}
    >
      <QiblaDial bearing={bearing} heading={heading} size={dialSize} />
      <Column align="center" gap={20} style={[styles.readout, isWide && styles.wideReadout]}>
        <Column accessible gap={0}>
          <AppText isNumeric variant="display" align="center">
            {t('tools.qibla.degrees', { degrees: roundBearing(bearing) })}
          </AppText>
          <AppText variant="caption" color="secondary" align="center">
            {t('tools.qibla.fromTrueNorth')}
          </AppText>
        </Column>
        <TurnGuidance bearing={bearing} heading={heading} />
        <Column aria-live="polite" style={styles.notice}>
          <CompassNotice
            status={hasInterference ? 'uncalibrated' : status}
            onRequestAccess={requestAccess}
          />
        </Column>
      </Column>
      {isRunning && compass.InterferenceMonitor && (
        <compass.InterferenceMonitor onChange={setHasInterference} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  readout: { width: '100%', maxWidth: 400 },
  wideReadout: { flexShrink: 1 },
  // The reserved height keeps the dial still when a notice appears.
  notice: { alignSelf: 'stretch', minHeight: 84 },
});
