import type { FinderResult, UpcomingPrayer } from '@riwaq/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../components/animations/AnimatedPressable';
import { SkyTile } from '../../components/artwork/SkyTile';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { StatusLabel } from '../../components/common/StatusLabel';
import { Column, Row } from '../../components/layout/Flex';
import { PrayerSourceLabel } from '../../components/prayer/PrayerSourceLabel';
import { RADII, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useCurrentUser, useFollowedOrganization } from '../../hooks/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { joinDetails } from '../../utils/joinDetails';
import { openDirections } from '../../utils/openDirections';

const MAX_FACILITY_COUNT = 2;
/** Beyond this distance, the address tells results apart better than their facilities do. */
const LOCAL_DISTANCE_KM = 50;

function PrayerLabels({
  upcomingPrayer: { prayer, kind, time, isCalculated },
}: {
  upcomingPrayer: UpcomingPrayer;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const values = { prayer: t(`prayer.names.${prayer}`), time: formatTime(time) };
  const isIqamah = kind === 'iqamah';
  return (
    <>
      <StatusLabel
        tone={isIqamah ? 'success' : 'neutral'}
        label={
          isIqamah && prayer !== 'jumuah'
            ? t('finder.result.iqamah', values)
            : t('finder.result.prayer', values)
        }
      />
      {isCalculated && <PrayerSourceLabel source="calculated" />}
    </>
  );
}

function FollowLabel({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const isHome = useCurrentUser()?.homeMosqueId === organizationId;
  const isFollowed = useFollowedOrganization(organizationId) !== undefined;
  if (isHome) {
    return <StatusLabel tone="primary" icon="home" label={t('finder.result.home')} />;
  }
  return isFollowed && <StatusLabel tone="primary" label={t('finder.following')} />;
}

export const ResultRow = memo(function ResultRow({
  result,
  isSelected,
  onHoverChange,
}: {
  result: FinderResult;
  isSelected: boolean;
  onHoverChange: (organizationId: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDistance } = useFormatters();
  const { id, name, address, facilities, distanceKm, upcomingPrayer } = result;
  const details =
    facilities.length > 0 && distanceKm <= LOCAL_DISTANCE_KM
      ? facilities.slice(0, MAX_FACILITY_COUNT).map(kind => t(`common.facilities.${kind}`))
      : [address];

  return (
    <Row
      gap={4}
      onPointerEnter={() => onHoverChange(id)}
      onPointerLeave={() => onHoverChange(undefined)}
      style={[styles.row, isSelected && styles.selected]}
    >
      <AnimatedPressable
        to={{ screen: 'MosqueDetail', params: { organizationId: id } }}
        pressedScale={0.98}
        style={styles.link}
      >
        <SkyTile organizationId={id} imageId={result.imageId} />
        <Column isExpanded gap={0}>
          <AppText weight="bold">{name}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(formatDistance(distanceKm), ...details)}
          </AppText>
          <Row isWrapping gap={4} style={styles.labels}>
            {upcomingPrayer && <PrayerLabels upcomingPrayer={upcomingPrayer} />}
            {result.type === 'school' && (
              <StatusLabel tone="info" icon="school" label={t('common.organizationTypes.school')} />
            )}
            <FollowLabel organizationId={id} />
          </Row>
        </Column>
      </AnimatedPressable>
      <IconButton
        variant="tinted"
        icon="directions"
        label={t('finder.result.directions', { name })}
        onPress={() => openDirections(result)}
      />
    </Row>
  );
});

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    row: {
      marginHorizontal: 8,
      paddingHorizontal: 7,
      paddingVertical: 6,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: colors.surface,
    },
    selected: { borderColor: colors.primary },
    link: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      borderRadius: RADII.tile,
      backgroundColor: colors.surface,
    },
    labels: { marginTop: 6 },
  });
}
