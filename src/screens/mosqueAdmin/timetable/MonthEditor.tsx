import {
  applyDraftEdits,
  findIqamahRule,
  listEditorDays,
  resetDraftDay,
  type CalendarDate,
  type Prayer,
  type PrayerTimetable,
} from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/common/Card';
import { ListRow } from '../../../components/common/ListRow';
import { RowGroup } from '../../../components/common/RowGroup';
import { Column } from '../../../components/layout/Flex';
import { ScrollArea } from '../../../components/layout/ScrollArea';
import { GUTTER } from '../../../constants/theme';
import { useIsWide } from '../../../hooks/useIsWide';
import { IqamahRuleSheet } from '../timetableRules/IqamahRuleSheet';
import { DayProblemNotice } from './DayProblemNotice';
import { DaySheet } from './DaySheet';
import { GridToolbar } from './GridToolbar';
import { IqamahRuleCards } from './IqamahRuleCards';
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
  stepper: ReactNode;
  onDiscard: () => unknown;
  onRefresh: () => unknown;
}

/** A grid of cells when wide, and a list of days on a phone. Both open a day in a sheet. */
export function MonthEditor({
  admin,
  timetable,
  monthDate,
  draftControls,
  stepper,
  onDiscard,
  onRefresh,
}: MonthEditorProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { draft, updateDraft } = draftControls;
  const days = useMemo(
    () => listEditorDays(timetable, draft, monthDate),
    [timetable, draft, monthDate],
  );
  const grid = useGridControls(timetable, monthDate, days, draftControls);
  const [openDate, setOpenDate] = useState<CalendarDate | null>(null);
  const openDay = days.find(day => day.date === openDate);
  const [rulePrayer, setRulePrayer] = useState<Prayer | null>(null);
  const ruleCards = <IqamahRuleCards admin={admin} onOpen={setRulePrayer} />;

  return (
    <>
      {isWide && ruleCards}
      {isWide ? (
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
        <Column isExpanded style={{ marginHorizontal: -GUTTER }}>
          <ScrollArea onRefresh={onRefresh} contentStyle={{ paddingHorizontal: GUTTER }}>
            {ruleCards}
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
          </ScrollArea>
        </Column>
      )}
      {rulePrayer && (
        <IqamahRuleSheet
          admin={admin}
          prayer={rulePrayer}
          rule={findIqamahRule(timetable.iqamahRules, rulePrayer, admin.today)}
          onClose={() => setRulePrayer(null)}
        />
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
