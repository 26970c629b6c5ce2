import type { CarpoolListing } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BrandGradient } from '../../components/artwork/BrandGradient';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { Column, Row } from '../../components/layout/Flex';
import { RADII } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useInstantText } from '../../hooks/useInstantText';
import { ListingRoute } from './ListingRoute';
import { SeatsLabel } from './SeatsLabel';

function SeatTile({ isAgreed }: { isAgreed: boolean }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.seat, { backgroundColor: colors.onSkyTint }]}
    >
      <Icon
        name={isAgreed ? 'check' : 'seat-passenger'}
        size={18}
        color={isAgreed ? 'gold' : 'onSky'}
      />
    </Column>
  );
}

/** The departure, the route and a tile for each seat, at the top of a listing's detail. */
export function ListingBanner({ listing }: { listing: CarpoolListing }): ReactNode {
  const departureText = useInstantText(listing.departsAt, listing.timeZone);
  const agreedSeatCount = listing.seatCount - listing.remainingSeatCount;
  return (
    <Column gap={16} style={styles.banner}>
      <BrandGradient />
      <AppText role="heading" aria-level={2} variant="title" color="onSky">
        {departureText}
      </AppText>
      <ListingRoute isOnSky listing={listing} />
      <Row isWrapping justify="space-between">
        <Row gap={4}>
          {Array.from({ length: listing.seatCount }, (_, index) => (
            <SeatTile key={index} isAgreed={index < agreedSeatCount} />
          ))}
        </Row>
        <SeatsLabel listing={listing} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 20, borderRadius: RADII.sheet, overflow: 'hidden' },
  seat: { width: 32, height: 32, borderRadius: RADII.pill },
});
