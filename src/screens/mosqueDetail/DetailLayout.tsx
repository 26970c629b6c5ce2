import {
  buildOutletPath,
  calculateDistanceKm,
  getSkyPeriod,
  SKY_COLORS,
  type OrganizationDetail,
  type OrganizationSummary,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { IconButton } from '../../components/common/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SyncBanner } from '../../components/states/SyncBanner';
import { GUTTER, RADII, WIDE_GUTTER, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { usePosition } from '../../hooks/usePosition';
import { useSharing } from '../../hooks/useSharing';
import { useAndroidBack } from '../../navigation/useAndroidBack';
import { useGoBack } from '../../navigation/useAppNavigation';
import { useAppServices } from '../../platform/appServices';
import { joinDetails } from '../../utils/joinDetails';
import { DetailActions } from './DetailActions';

const SKY_HEIGHT = 168;

interface OrganizationProps {
  summary: OrganizationSummary;
  /** Undefined while only the stored summary is available. */
  detail: OrganizationDetail | undefined;
}

function DetailHero({ summary: { name, slug, timetable }, detail }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { serverUrl } = useAppServices();
  const { shareText } = useSharing();
  const { top } = useSafeAreaInsets();
  const goBack = useGoBack();
  const isWide = useIsWide();
  const period = getSkyPeriod(timetable, useNow());

  return (
    <View
      style={
        isWide
          ? [styles.wideHero, { marginTop: top + 24 }]
          : [styles.hero, { backgroundColor: SKY_COLORS[period].skyline }]
      }
    >
      <Row
        align="flex-start"
        justify="space-between"
        style={[styles.sky, !isWide && { height: SKY_HEIGHT + top, paddingTop: top + 12 }]}
      >
        <SkyBackground period={period} maxSkylineScale={0.8} />
        <IconButton variant="onSky" icon="chevron-left" label={t('common.back')} onPress={goBack} />
        {detail?.listingStatus === 'listed' && (
          <IconButton
            variant="onSky"
            icon="share-variant-outline"
            label={t('common.share')}
            onPress={() =>
              shareText({ text: name, url: serverUrl + buildOutletPath('publicPage', slug) })
            }
          />
        )}
      </Row>
    </View>
  );
}

function DetailTitle({ summary, detail }: OrganizationProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDistance, formatNumber } = useFormatters();
  const position = usePosition();
  const followerCount = detail?.followerCount ?? 0;

  return (
    <Column gap={2} style={styles.shrinkable}>
      <Row>
        <AppText role="heading" variant="title" style={styles.shrinkable}>
          {summary.name}
        </AppText>
        {detail?.isClaimed && detail.listingStatus === 'listed' && (
          <View accessible role="img" aria-label={t('finder.detail.claimed')}>
            <Icon name="check-decagram" color="primary" />
          </View>
        )}
      </Row>
      {summary.address ? (
        <AppText variant="caption" color="secondary">
          {summary.address}
        </AppText>
      ) : null}
      <AppText variant="caption" color="secondary">
        {joinDetails(
          position && formatDistance(calculateDistanceKm(position, summary)),
          followerCount > 0 &&
            t('finder.detail.followers', {
              count: followerCount,
              total: formatNumber(followerCount),
            }),
        )}
      </AppText>
    </Column>
  );
}

export function DetailLayout({
  onRefresh,
  children,
  ...organizationProps
}: OrganizationProps & { onRefresh: () => unknown; children: ReactNode }): ReactNode {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const { summary } = organizationProps;
  useAndroidBack(useGoBack());
  return (
    <ScreenFrame title={summary.name} hasDarkHeader>
      <ScrollArea onRefresh={onRefresh} contentStyle={isWide ? styles.widePage : styles.page}>
        <DetailHero {...organizationProps} />
        <Column gap={isWide ? 20 : 12} style={!isWide && styles.body}>
          <Column style={isWide && styles.wideHeading}>
            <DetailTitle {...organizationProps} />
            <DetailActions organization={summary} />
          </Column>
          <SyncBanner />
          {children}
        </Column>
      </ScrollArea>
    </ScreenFrame>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    page: { gap: 0 },
    widePage: { gap: 20, paddingHorizontal: WIDE_GUTTER },
    hero: { paddingBottom: RADII.sheet },
    wideHero: { borderRadius: RADII.sheet, overflow: 'hidden' },
    sky: { height: 200, padding: GUTTER },
    body: {
      marginTop: -RADII.sheet,
      paddingTop: 18,
      paddingHorizontal: GUTTER,
      borderTopStartRadius: RADII.sheet,
      borderTopEndRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    wideHeading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    shrinkable: { flexShrink: 1 },
  });
}
