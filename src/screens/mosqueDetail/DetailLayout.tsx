import { buildOutletPath, getSkyPeriod, SKY_COLORS } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SkyBackground } from '../../components/artwork/SkyBackground';
import { IconButton } from '../../components/common/IconButton';
import { Column, Row } from '../../components/layout/Flex';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollArea } from '../../components/layout/ScrollArea';
import { SyncBanner } from '../../components/states/SyncBanner';
import { GUTTER, RADII, WIDE_GUTTER, type AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';
import { useIsWide } from '../../hooks/useIsWide';
import { useNow } from '../../hooks/useNow';
import { useSharing } from '../../hooks/useSharing';
import { useAndroidBack } from '../../navigation/useAndroidBack';
import { useGoBack } from '../../navigation/useAppNavigation';
import { useAppServices } from '../../platform/appServices';
import { DetailActions } from './DetailActions';
import { DetailTitle, type OrganizationProps } from './DetailTitle';

const SKY_HEIGHT = 168;

function DetailHero({ summary, detail }: OrganizationProps): ReactNode {
  const { name, slug, timetable } = summary;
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
        gap={16}
        style={
          isWide ? styles.wideSky : [styles.sky, { height: SKY_HEIGHT + top, paddingTop: top + 12 }]
        }
      >
        <SkyBackground period={period} maxSkylineScale={isWide ? 1.2 : 0.8} />
        <IconButton variant="onSky" icon="chevron-left" label={t('common.back')} onPress={goBack} />
        {isWide && (
          <View style={styles.wideTitle}>
            <DetailTitle isOnSky summary={summary} detail={detail} />
          </View>
        )}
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

interface DetailLayoutProps extends OrganizationProps {
  onRefresh: () => unknown;
  /** Shown only when wide, below the actions. */
  sideContent: ReactNode;
  children: ReactNode;
}

export function DetailLayout({
  onRefresh,
  sideContent,
  children,
  ...organizationProps
}: DetailLayoutProps): ReactNode {
  const styles = useStyles(createStyles);
  const isWide = useIsWide();
  const { summary } = organizationProps;
  useAndroidBack(useGoBack());
  return (
    <ScreenFrame title={summary.name} hasDarkHeader>
      <ScrollArea onRefresh={onRefresh} contentStyle={isWide ? styles.widePage : styles.page}>
        <DetailHero {...organizationProps} />
        <Column style={!isWide && styles.body}>
          {!isWide && (
            <>
              <DetailTitle {...organizationProps} />
              <DetailActions organization={summary} />
            </>
          )}
          <SyncBanner />
          <Row align="flex-start" gap={24}>
            <Column isExpanded>{children}</Column>
            {isWide && (
              <Column style={styles.sideColumn}>
                <DetailActions organization={summary} />
                {sideContent}
              </Column>
            )}
          </Row>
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
    wideHero: {
      borderRadius: RADII.sheet,
      borderWidth: 1,
      borderColor: colors.border,
      overflow: 'hidden',
    },
    sky: { paddingHorizontal: GUTTER },
    wideSky: { minHeight: 220, padding: 24, paddingBottom: 80 },
    // The end padding keeps the text clear of the sun and the minarets.
    wideTitle: { flex: 1, paddingEnd: 200 },
    body: {
      marginTop: -RADII.sheet,
      paddingTop: 18,
      paddingHorizontal: GUTTER,
      borderTopStartRadius: RADII.sheet,
      borderTopEndRadius: RADII.sheet,
      backgroundColor: colors.background,
    },
    sideColumn: { width: '40%', minWidth: 300, maxWidth: 440 },
  });
}
