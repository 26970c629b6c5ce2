import { getUpcomingJumuah } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { TextButton } from '../../../components/common/TextButton';
import { Row } from '../../../components/layout/Flex';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Destination } from '../../../navigation/routeTypes';
import { joinDetails } from '../../../utils/joinDetails';
import type { AdminTimetable } from './useAdminTimetable';
import type { GridControls } from './useGridControls';
import { useHasFullGrid } from './useHasFullGrid';

interface GridToolbarProps {
  admin: AdminTimetable;
  grid: GridControls;
  stepper: ReactNode;
  /** Undefined while there is nothing to discard. */
  onDiscard: (() => unknown) | undefined;
}

export function GridToolbar({ admin, grid, stepper, onDiscard }: GridToolbarProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const hasFullGrid = useHasFullGrid();
  const { organizationId, timetable, today } = admin;
  const rulesDestination: Destination = { screen: 'TimetableRules', params: { organizationId } };
  const times = joinDetails(
    ...getUpcomingJumuah(timetable.jumuahSchedules, today).times.map(formatTime),
  );
  const selectedRowCount = grid.range.days.length;

  return (
    <Row justify="space-between" isWrapping style={{ paddingHorizontal: 16, paddingVertical: 10 }}>
      {stepper}
      <Row gap={12} isWrapping style={{ flexShrink: 1 }}>
        {hasFullGrid && onDiscard && (
          <TextButton color="secondary" label={t('common.discard')} onPress={onDiscard} />
        )}
        {hasFullGrid && selectedRowCount === 0 && !onDiscard && (
          <AppText variant="caption" color="secondary">
            {t('timetable.grid.hint')}
          </AppText>
        )}
        {selectedRowCount === 1 && (
          <TextButton label={t('timetable.grid.fillToMonthEnd')} onPress={grid.fillToMonthEnd} />
        )}
        {selectedRowCount > 1 && (
          <TextButton
            label={t('timetable.grid.fillDown')}
            onPress={() => grid.runCommand({ type: 'fillDown' })}
          />
        )}
        {hasFullGrid && (
          <Button
            isCompact
            variant="tinted"
            label={times ? t('timetable.jumuah.summary', { times }) : t('timetable.jumuah.add')}
            to={rulesDestination}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          icon="tune-variant"
          label={t('timetable.rules.title')}
          to={rulesDestination}
        />
      </Row>
    </Row>
  );
}
