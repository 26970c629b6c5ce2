import { calculateDistanceKm, type Coordinates, type OrganizationSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import { useFormatters } from '../../hooks/useFormatters';

interface HomeDistanceNoticeProps {
  homeMosque: OrganizationSummary;
  position: Coordinates;
  onShowHomeTimes: () => void;
}

/** Says why Home counts down at the current location instead of the home mosque. */
export function HomeDistanceNotice({
  homeMosque,
  position,
  onShowHomeTimes,
}: HomeDistanceNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  return (
    <Notice
      icon="navigation-variant-outline"
      message={t('home.travel.distanceMessage', {
        distance: formatDistance(calculateDistanceKm(position, homeMosque)),
        name: homeMosque.name,
      })}
      action={{ label: t('home.travel.homeAction'), onPress: onShowHomeTimes }}
    />
  );
}
