import { calculateShortfall, type SectionOccupancy } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Column, Row } from '../../../components/layout/Flex';
import { TextBlock } from '../../../components/layout/TextBlock';
import { joinDetails } from '../../../utils/joinDetails';
import { FreeSeatsLabel } from './FreeSeatsLabel';

interface SeatMeterProps {
  title: string;
  /** Shown before the seat count. */
  detail?: string;
  occupancy: SectionOccupancy;
  /** Students who are about to join. */
  addedCount?: number;
  leading?: ReactNode;
}

/** A section's name with how full it is, and how many seats are free or short. */
export function SeatMeter({
  title,
  detail,
  occupancy,
  addedCount = 0,
  leading,
}: SeatMeterProps): ReactNode {
  const { t } = useTranslation();
  const { studentCount, capacity } = occupancy;
  const shortfall = calculateShortfall(occupancy, addedCount);
  const takenText = t('school.seats.taken', { studentCount, capacity });
  const seatsLabel =
    shortfall > 0 ? (
      <StatusLabel tone="danger" label={t('school.seats.short', { count: shortfall })} />
    ) : (
      <FreeSeatsLabel sections={[occupancy]} />
    );

  return (
    <Column gap={8}>
      <Row gap={12}>
        {leading}
        <TextBlock trailing={seatsLabel}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(detail, takenText)}
          </AppText>
        </TextBlock>
      </Row>
      <ProgressBar
        fraction={studentCount / capacity}
        tone={shortfall > 0 ? 'danger' : 'primary'}
        accessibilityLabel={takenText}
      />
    </Column>
  );
}
