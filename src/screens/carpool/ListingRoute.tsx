import type { CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Flex';
import type { AppTheme } from '../../constants/theme';
import { useStyles } from '../../hooks/useAppTheme';

/** The origin above the destination, joined by a line. */
export function ListingRoute({ listing }: { listing: CarpoolListing }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { origin, eventTitle, organizationName } = listing;

  return (
    <Column gap={0}>
      <Row align="stretch">
        <Column gap={2} align="center" style={styles.marker}>
          <Icon name="radiobox-blank" size={18} color="secondary" />
          <View style={styles.line} />
        </Column>
        <AppText
          aria-label={t('carpool.fromOrigin', { origin })}
          weight="semibold"
          style={styles.origin}
        >
          {origin}
        </AppText>
      </Row>
      <Row align="flex-start">
        <View style={styles.marker}>
          <Icon name="map-marker" size={18} color="primary" />
        </View>
        <Column isExpanded gap={0}>
          <AppText weight="semibold">{eventTitle ?? organizationName}</AppText>
          {eventTitle ? (
            <AppText variant="caption" color="secondary">
              {organizationName}
            </AppText>
          ) : null}
        </Column>
      </Row>
    </Column>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    marker: { paddingTop: 2 },
    line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.secondary, opacity: 0.35 },
    origin: { flex: 1, paddingBottom: 12 },
  });
}
