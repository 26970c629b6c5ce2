import {
  applyDraftEdits,
  getGridRange,
  listClearEdits,
  listEditorDays,
  listFillDownEdits,
  moveGridPosition,
  parseGridText,
  type CalendarDate,
  type DayTimeEdit,
  type EditorDay,
  type GridPosition,
  type GridRange,
  type GridSelection,
  type PrayerTimetable,
} from '@riwaq/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../hooks/useOverlays';
import type { GridCommand } from '../../../platform/gridCellInput';
import type { DraftControls } from './useTimetableDraft';

export interface GridControls {
  activePosition: GridPosition | undefined;
  /** Empty until a cell is selected. */
  range: GridRange;
  selectCell(position: GridPosition, isExtending: boolean): void;
  commitText(position: GridPosition, text: string): void;
  runCommand(command: GridCommand): void;
  fillToMonthEnd(): void;
}

const MAX_QUOTED_LENGTH = 20;

export function useGridControls(
  timetable: PrayerTimetable,
  monthDate: CalendarDate,
  days: EditorDay[],
  { updateDraft, undoLastUpdate }: DraftControls,
): GridControls {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [lastSelection, setSelection] = useState<GridSelection & { monthDate: CalendarDate }>();
  const selection = lastSelection?.monthDate === monthDate ? lastSelection : undefined;
  const range = selection ? getGridRange(days, selection) : { days: [], fields: [] };

  function applyEdits(edits: DayTimeEdit[]): void {
    updateDraft(draft => applyDraftEdits(timetable, draft, edits));
  }

  function selectCell(position: GridPosition, isExtending: boolean): void {
    setSelection({
      monthDate,
      anchor: isExtending && selection ? selection.anchor : position,
      extent: position,
    });
  }

  function enterText(target: GridSelection, text: string): void {
    const result = parseGridText(days, target, text);
    if (result.status === 'valid') {
      applyEdits(result.edits);
      return;
    }
    const message =
      result.status === 'invalidTime'
        ? t('timetable.grid.invalidTime', { text: result.text.slice(0, MAX_QUOTED_LENGTH) })
        : t('timetable.grid.outOfBounds');
    showSnackbar({ message, isError: true });
  }

  /** Fills the selection after extending it by `rowStep` rows. */
  function fillDown(rowStep: number): void {
    if (!selection) {
      return;
    }
    const extent = moveGridPosition(selection.extent, { rowStep, columnStep: 0 }, days.length);
    // Reads the latest draft, because the same key press may have committed the source cell.
    updateDraft(draft => {
      const fillRange = getGridRange(listEditorDays(timetable, draft, monthDate), {
        ...selection,
        extent,
      });
      return applyDraftEdits(timetable, draft, listFillDownEdits(fillRange));
    });
  }

  function runCommand(command: GridCommand): void {
    if (!selection) {
      return;
    }
    switch (command.type) {
      case 'move': {
        const origin = command.isExtending ? selection.extent : selection.anchor;
        return selectCell(moveGridPosition(origin, command, days.length), command.isExtending);
      }
      case 'paste':
        return command.text ? enterText(selection, command.text) : undefined;
      case 'clear':
        return applyEdits(listClearEdits(range));
      case 'fillDown':
        // As in a spreadsheet, a single row is filled from the row above.
        return fillDown(range.days.length > 1 ? 0 : -1);
      case 'undo':
        return undoLastUpdate();
    }
  }

  return {
    activePosition: selection?.anchor,
    range,
    selectCell,
    commitText: (position, text) => enterText({ anchor: position, extent: position }, text),
    runCommand,
    fillToMonthEnd: () => fillDown(days.length),
  };
}
