import {
  formatGridRange,
  getDayTime,
  splitTimeField,
  type EditorDay,
  type GridPosition,
  type PrayerTimeField,
} from '@riwaq/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppTheme } from '../../../constants/theme';
import { useAppTheme, useStyles } from '../../../hooks/useAppTheme';
import { useAppServices } from '../../../platform/appServices';
import { EMPTY_TIME_MARK, findCellTint } from './dayAppearance';
import { describeTimeField } from './timetableTexts';
import { useFormatFieldTime } from './useFormatFieldTime';
import type { GridControls } from './useGridControls';

interface GridCellProps {
  day: EditorDay;
  dateLabel: string;
  field: PrayerTimeField;
  position: GridPosition;
  isTabStop: boolean;
  grid: GridControls;
}

export function GridCell({
  day,
  dateLabel,
  field,
  position,
  isTabStop,
  grid,
}: GridCellProps): ReactNode {
  const { GridCellInput } = useAppServices();
  const { colors, fonts } = useAppTheme();
  const styles = useStyles(createStyles);
  const formatFieldTime = useFormatFieldTime();
  const { activePosition, range } = grid;
  const isAdhan = splitTimeField(field)[1] === 'adhan';
  const isChanged = day.changedFields.includes(field);
  const isActive =
    activePosition?.rowIndex === position.rowIndex &&
    activePosition.columnIndex === position.columnIndex;
  const isSelected = range.days.includes(day) && range.fields.includes(field);
  const tint = findCellTint(day, field);
  const label = `${describeTimeField(field)}, ${dateLabel}`;

  return (
    <View
      role="cell"
      style={[styles.cell, isAdhan && styles.divided, tint && { backgroundColor: colors[tint] }]}
    >
      <GridCellInput
        value={formatFieldTime(getDayTime(day.displayedTimes, field), field)}
        placeholder={EMPTY_TIME_MARK}
        accessibilityLabel={isChanged ? t('timetable.grid.changedCell', { label }) : label}
        textStyle={{
          color: isAdhan && day.source === 'calculated' ? colors.secondary : colors.text,
          fontFamily: isAdhan ? fonts.medium : fonts.bold,
          fontSize: 14,
        }}
        isActive={isActive}
        isTabStop={isTabStop}
        isInvalid={tint === 'dangerTint'}
        onSelect={isExtending => grid.selectCell(position, isExtending)}
        onCommit={text => grid.commitText(position, text)}
        onCommand={grid.runCommand}
        getSelectionText={() => formatGridRange(range)}
      />
      {isChanged && <View style={styles.changeMark} />}
      {isSelected && <View style={[styles.overlay, isActive ? styles.active : styles.selected]} />}
    </View>
  );
}

function createStyles({ colors }: AppTheme) {
  return StyleSheet.create({
    cell: { flex: 1 },
    divided: { borderStartWidth: 1, borderColor: colors.border },
    overlay: { position: 'absolute', top: 0, bottom: 0, start: 0, end: 0, pointerEvents: 'none' },
    active: { borderWidth: 2, borderColor: colors.primary },
    selected: { backgroundColor: colors.primary, opacity: 0.14 },
    changeMark: {
      position: 'absolute',
      top: 5,
      end: 5,
      width: 5,
      height: 5,
      borderRadius: 3,
      backgroundColor: colors.warning,
    },
  });
}
