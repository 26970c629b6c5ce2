import {
  applyDraftEdits,
  listEditorDays,
  resetDraftDay,
  type CalendarDate,
  type PrayerTimetable,
} from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { RowGroup } from '../../../components/common/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsWide } from '../../../hooks/useIsWide';
import { DayProblemNotice } from './DayProblemNotice';
import { DaySheet } from './DaySheet';
import { GridToolbar } from './GridToolbar';
import { MonthGrid } from './MonthGrid';
import { MonthList } from './MonthList';
import type { AdminTimetable } from './useAdminTimetable';
import { useGridControls } from './useGridControls';
import type { DraftControls } from './useTimetableDraft';

interface MonthEditorProps {
  admin: AdminTimetable;
  /** Holds the entered days of the month of `monthDate`. */
  timetable: PrayerTimetable;
  monthDate: CalendarDate;
  draftControls: DraftControls;
  onStepMonth: (direction: -1 | 1) => void;
  onDiscard: () => unknown;
}

/** A grid of cells when wide, and a list of days on a phone. Both open a day in a sheet. */
export function MonthEditor({
  admin,
  timetable,
  monthDate,
  draftControls,
  onStepMonth,
  onDiscard,
}: MonthEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { draft, updateDraft } = draftControls;
  const days = useMemo(
    () => listEditorDays(timetable, draft, monthDate),
    [timetable, draft, monthDate],
  );
  const grid = useGridControls(timetable, monthDate, days, draftControls);
  const [openDate, setOpenDate] = useState<CalendarDate | null>(null);
  const openDay = days.find(day => day.date === openDate);

  function stepMonth(direction: -1 | 1): void {
    grid.clearSelection();
    onStepMonth(direction);
  }

  const stepper = <PeriodStepper label={formatDate(monthDate, 'monthYear')} onStep={stepMonth} />;
  return (
    <>
      {useIsWide() ? (
        <Card padding={0} gap={0} style={{ flexShrink: 1, marginBottom: 24 }}>
          <GridToolbar
            admin={admin}
            grid={grid}
            stepper={stepper}
            onDiscard={draft.size > 0 ? onDiscard : undefined}
          />
          <MonthGrid
            key={monthDate}
            admin={admin}
            days={days}
            grid={grid}
            onOpenDay={setOpenDate}
          />
          <DayProblemNotice days={days} onOpenDay={setOpenDate} />
        </Card>
      ) : (
        <>
          <RowGroup>
            <ListRow
              icon="tune-variant"
              title={t('timetable.rules.title')}
              subtitle={t('timetable.rules.summary')}
              to={{ screen: 'TimetableRules', params: { organizationId: admin.organizationId } }}
            />
          </RowGroup>
          {stepper}
          <DayProblemNotice days={days} onOpenDay={setOpenDate} />
          <MonthList days={days} today={admin.today} onOpenDay={setOpenDate} />
        </>
      )}
      {openDay && (
        <DaySheet
          day={openDay}
          timetable={timetable}
          onEdit={edits => updateDraft(current => applyDraftEdits(timetable, current, edits))}
          onReset={() => updateDraft(current => resetDraftDay(timetable, current, openDay.date))}
          onClose={() => setOpenDate(null)}
        />
      )}
    </>
  );
}
