import {
  countDraftChanges,
  getMonthRange,
  listPrayerDayProblems,
  toPrayerDayChanges,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { PeriodStepper } from '../../../components/common/PeriodStepper';
import { Screen } from '../../../components/layout/Screen';
import type { HeaderAction } from '../../../components/layout/ScreenHeader';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { combineQueries, QueryView } from '../../../components/states/QueryView';
import { useMembership } from '../../../hooks/useCurrentUser';
import { useExportMonthPdf } from '../../../hooks/useExportMonthPdf';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useNow';
import { useSnackbar } from '../../../hooks/useOverlays';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { useWrite } from '../../../hooks/useWrite';
import type { RouteScreenProps } from '../../../navigation/routeTypes';
import { publishDayChanges } from '../../../services/timetableApi';
import { MonthEditor } from './MonthEditor';
import { useAdminTimetable, useMonthTimetable } from './useAdminTimetable';
import { useCoverageText } from './useCoverageText';
import { useHasFullGrid } from './useHasFullGrid';
import { useTimetableDraft } from './useTimetableDraft';

function TimetableEditor({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { organizationName, timeZone } = useMembership(organizationId);
  const today = useToday(timeZone);
  const hasFullGrid = useHasFullGrid();
  const sendWrite = useWrite();
  const showSnackbar = useSnackbar();
  const confirmDiscard = useConfirmDiscard();
  const exportMonthPdf = useExportMonthPdf();
  const [monthDate, setMonthDate] = useState(today);
  const adminQuery = useAdminTimetable(organizationId);
  const monthQuery = useMonthTimetable(organizationId, today, monthDate);
  const coverageText = useCoverageText(organizationId, timeZone, today);
  const draftControls = useTimetableDraft(organizationId);
  const { draft, removeDays } = draftControls;
  const changeCount = countDraftChanges(draft);
  useUnsavedChangesGuard(changeCount > 0, () => removeDays(draft));

  async function publishDraft(): Promise<void> {
    const changes = toPrayerDayChanges(draft);
    const invalidDay = changes.enteredDays.find(day => listPrayerDayProblems(day).length > 0);
    if (invalidDay) {
      setMonthDate(invalidDay.date);
      showSnackbar({
        message: t('timetable.fixBeforePublishing', { date: formatDate(invalidDay.date) }),
        isError: true,
      });
      return;
    }
    await sendWrite(publishDayChanges(organizationId, changes), t('timetable.published'));
    removeDays(draft);
  }

  async function discardDraft(): Promise<void> {
    if (await confirmDiscard()) {
      removeDays(draft);
    }
  }

  const fileActions: HeaderAction[] = [
    {
      icon: 'printer-outline',
      label: t('timetable.printMonth'),
      onPress: () => exportMonthPdf({ id: organizationId, name: organizationName }, monthDate),
    },
    {
      icon: 'tray-arrow-up',
      label: t('timetableImport.title'),
      to: { screen: 'TimetableImport', params: { organizationId } },
    },
  ];
  const publishAction: HeaderAction = {
    icon: 'check',
    label:
      changeCount > 0
        ? t('timetable.publishChanges', { count: changeCount })
        : t('timetable.publish'),
    isPrimary: true,
    isDisabled: changeCount === 0,
    onPress: publishDraft,
  };
  const stepper = (
    <PeriodStepper
      label={formatDate(monthDate, 'monthYear')}
      onStep={direction => setMonthDate(getMonthRange(monthDate, direction).startDate)}
    />
  );
  const footer = (
    <>
      <Button variant="secondary" label={t('common.discard')} onPress={discardDraft} />
      <Button isExpanded label={publishAction.label} onPress={publishDraft} />
    </>
  );

  return (
    <Screen
      title={t('prayer.title')}
      subtitle={coverageText}
      actions={hasFullGrid ? [...fileActions, publishAction] : fileActions}
      footer={!hasFullGrid && changeCount > 0 && footer}
      isScrollable={false}
    >
      {/* Keeps a way back from a month that has not loaded. */}
      {adminQuery.currentData && !monthQuery.currentData && stepper}
      <QueryView
        query={combineQueries(adminQuery, monthQuery)}
        placeholder={<LoadingPlaceholder hasBanner shape="table" />}
      >
        {([admin, timetable]) => (
          <MonthEditor
            admin={admin}
            timetable={timetable}
            monthDate={monthDate}
            stepper={stepper}
            draftControls={draftControls}
            onDiscard={discardDraft}
            onRefresh={monthQuery.refetch}
          />
        )}
      </QueryView>
    </Screen>
  );
}

export function TimetableEditorScreen({ route }: RouteScreenProps<'TimetableEditor'>): ReactNode {
  const { organizationId } = route.params;
  // The key keeps one mosque's undo history out of another's draft.
  return <TimetableEditor key={organizationId} organizationId={organizationId} />;
}
