import type { CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The origin above the destination, joined by a line. */
export function ListingRoute({
  listing,
  isOnSky = false,
}: {
  listing: CarpoolListing;
  isOnSky?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { origin, eventTitle, organizationName } = listing;
  const textColor = isOnSky ? 'onSky' : 'text';
  const detailColor = isOnSky ? 'onSky' : 'secondary';

  return (
    <Column gap={0}>
      <Row align="stretch">
        <Column gap={2} align="center" style={styles.marker}>
          <Icon name="radiobox-blank" size={18} color={detailColor} />
          <View style={[styles.line, { backgroundColor: colors[detailColor] }]} />
        </Column>
        <AppText
          aria-label={t('carpool.fromOrigin', { origin })}
          weight="semibold"
          color={textColor}
          style={styles.origin}
        >
          {origin}
        </AppText>
      </Row>
      <Row align="flex-start">
        <View style={styles.marker}>
          <Icon name="map-marker" size={18} color={isOnSky ? 'gold' : 'primary'} />
        </View>
        <Column isExpanded gap={0}>
          <AppText weight="semibold" color={textColor}>
            {eventTitle ?? organizationName}
          </AppText>
          {eventTitle ? (
            <AppText variant="caption" color={detailColor}>
              {organizationName}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: { paddingTop: 2 },
  line: { flex: 1, width: 2, borderRadius: 1, opacity: 0.35 },
  origin: { flex: 1, paddingBottom: 12 },
});
