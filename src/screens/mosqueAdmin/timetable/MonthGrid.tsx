import { PRAYERS, type CalendarDate, type EditorDay } from '@riwaq/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Column, Row } from '../../../components/layout/Flex';
import { useStyles } from '../../../hooks/useAppTheme';
import { GridRow } from './GridRow';
import { createStyles, GRID_ROW_HEIGHT } from './gridStyles';
import type { AdminTimetable } from './useAdminTimetable';
import type { GridControls } from './useGridControls';
import { useHasFullGrid } from './useHasFullGrid';

interface MonthGridProps {
  admin: AdminTimetable;
  days: EditorDay[];
  grid: GridControls;
  onOpenDay: (date: CalendarDate) => void;
}

/** `width` is that of the rows, which a browser's scroll bar narrows. */
function GridHeader({ width }: { width: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const hasFullGrid = useHasFullGrid();
  return (
    <View role="row" style={[styles.row, { width }]}>
      <Row role="columnheader" style={[styles.dateCell, !hasFullGrid && styles.compactDateCell]}>
        <AppText variant="label" color="secondary">
          {t('timetable.grid.date').toUpperCase()}
        </AppText>
      </Row>
      {PRAYERS.map(prayer => (
        <Column
          key={prayer}
          role="columnheader"
          isExpanded
          gap={2}
          style={[styles.divided, { paddingVertical: 7 }]}
        >
          <AppText variant="caption" weight="bold" align="center">
            {t(`prayer.names.${prayer}`)}
          </AppText>
          <Row gap={0}>
            {(['adhan', 'iqamah'] as const).map(kind => (
              <AppText
                key={kind}
                variant="label"
                weight="medium"
                color="secondary"
                align="center"
                numberOfLines={1}
                style={{ flex: 1 }}
              >
                {t(`prayer.${kind}`)}
              </AppText>
            ))}
          </Row>
        </Column>
      ))}
      <View
        role="columnheader"
        aria-label={t('timetable.grid.source')}
        style={[styles.divided, styles.sourceCell, !hasFullGrid && styles.compactSourceCell]}
      >
        {hasFullGrid && (
          <AppText variant="label" color="secondary">
            {t('timetable.grid.source').toUpperCase()}
          </AppText>
        )}
      </View>
    </View>
  );
}

export function MonthGrid({ admin, days, grid, onOpenDay }: MonthGridProps): ReactNode {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [rowWidth, setRowWidth] = useState<number>();

  function handleContentSize(width: number): void {
    if (rowWidth === undefined) {
      const yesterdayIndex = days.findIndex(day => day.date === admin.today) - 1;
      scrollRef.current?.scrollTo({
        y: Math.max(0, yesterdayIndex) * GRID_ROW_HEIGHT,
        animated: false,
      });
    }
    setRowWidth(width);
  }

  return (
    <View role="grid" aria-label={t('prayer.title')} style={{ flexShrink: 1 }}>
      <GridHeader width={rowWidth} />
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onContentSizeChange={handleContentSize}
      >
        {days.map((day, rowIndex) => (
          <GridRow
            key={day.date}
            admin={admin}
            day={day}
            rowIndex={rowIndex}
            grid={grid}
            onOpen={() => onOpenDay(day.date)}
          />
        ))}
      </ScrollView>
    </View>
  );
}
