import { formatHijriDayMonth, getDateParts, PRAYER_TIME_FIELDS, type EditorDay } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AnimatedPressable } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { Row } from '../../../components/layout/Flex';
import { useStyles } from '../../../hooks/useAppTheme';
import { useFormatters } from '../../../hooks/useFormatters';
import { GridCell } from './GridCell';
import { createStyles } from './gridStyles';
import { SOURCE_APPEARANCES } from './dayAppearance';
import type { AdminTimetable } from './useAdminTimetable';
import type { GridControls } from './useGridControls';
import { useHasFullGrid } from './useHasFullGrid';

interface GridRowProps {
  admin: AdminTimetable;
  day: EditorDay;
  rowIndex: number;
  grid: GridControls;
  onOpen: () => void;
}

export function GridRow({ admin, day, rowIndex, grid, onOpen }: GridRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, language } = useFormatters();
  const styles = useStyles(createStyles);
  const hasFullGrid = useHasFullGrid();
  const dateLabel = formatDate(day.date, 'weekdayDayMonth');
  const sourceLabel = t(`timetable.sources.${day.source}`);
  const { icon, tone } = SOURCE_APPEARANCES[day.source];
  // Tab crosses one row and then leaves the grid; the arrow keys reach the others.
  const isTabStop = rowIndex === (grid.activePosition?.rowIndex ?? 0);

  return (
    <View role="row" style={[styles.row, day.date === admin.today && styles.today]}>
      <Row role="rowheader" style={[styles.dateCell, !hasFullGrid && styles.compactDateCell]}>
        <AppText variant="caption" weight="bold">
          {formatDate(day.date, 'weekdayShort')} {getDateParts(day.date).day}
        </AppText>
        {hasFullGrid && (
          <AppText variant="label" weight="medium" color="secondary" style={{ flex: 1 }}>
            {formatHijriDayMonth(day.date, admin.timetable.hijriOffsetDays, language)}
          </AppText>
        )}
      </Row>
      {PRAYER_TIME_FIELDS.map((field, columnIndex) => (
        <GridCell
          key={field}
          day={day}
          dateLabel={dateLabel}
          field={field}
          position={{ rowIndex, columnIndex }}
          isTabStop={isTabStop}
          grid={grid}
        />
      ))}
      <View
        role="cell"
        style={[styles.divided, styles.sourceCell, !hasFullGrid && styles.compactSourceCell]}
      >
        <AnimatedPressable
          aria-label={`${t('timetable.editDay', { date: dateLabel })}, ${sourceLabel}`}
          tabIndex={isTabStop ? 0 : -1}
          onPress={onOpen}
          style={styles.sourceButton}
        >
          {hasFullGrid ? (
            <StatusLabel tone={tone} label={sourceLabel} />
          ) : (
            <Icon name={icon} size={18} color={tone} />
          )}
        </AnimatedPressable>
      </View>
    </View>
  );
}
