import {
  calculateDistanceKm,
  type OrganizationDetail,
  type OrganizationSummary,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { useFormatters } from '../../hooks/useFormatters';
import { usePosition } from '../../hooks/usePosition';
import { joinDetails } from '../../utils/joinDetails';

export interface OrganizationProps {
  summary: OrganizationSummary;
  /** Undefined while only the stored summary is available. */
  detail: OrganizationDetail | undefined;
}

export function DetailTitle({
  summary,
  detail,
  isOnSky = false,
}: OrganizationProps & { isOnSky?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatters();
  const position = usePosition();
  const followerCount = detail?.followerCount ?? 0;

  return (
    <Column gap={2}>
      <Row>
        <AppText
          role="heading"
          variant={isOnSky ? 'largeTitle' : 'title'}
          color={isOnSky ? 'onSky' : 'text'}
          style={styles.name}
        >
          {summary.name}
        </AppText>
        {detail?.isClaimed && detail.listingStatus === 'listed' && (
          <View accessible role="img" aria-label={t('finder.detail.claimed')}>
            <Icon name="check-decagram" color={isOnSky ? 'gold' : 'primary'} />
          </View>
        )}
      </Row>
      <AppText variant={isOnSky ? 'body' : 'caption'} color={isOnSky ? 'onSky' : 'secondary'}>
        {joinDetails(
          summary.address,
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

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
