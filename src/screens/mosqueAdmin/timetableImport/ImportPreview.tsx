import {
  compareWithCalculation,
  getDateParts,
  parseTimetable,
  type CalendarDate,
  type Spreadsheet,
  type TimetableAnswers,
  type TimetableMapping,
} from '@riwaq/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Column } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Screen } from '../../../components/layout/Screen';
import { EmptyState } from '../../../components/states/EmptyState';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { usePublishTimetableImportMutation } from '../../../services/timetableImportApi';
import { generateId } from '../../../utils/generateId';
import type { AdminTimetable } from '../timetable/useAdminTimetable';
import { ImportColumns } from './ImportColumns';
import { ImportedDays } from './ImportedDays';
import { ImportNotices } from './ImportNotices';
import { ImportProblems } from './ImportProblems';
import { ImportQuestions } from './ImportQuestions';
import { ImportSummary } from './ImportSummary';

export interface PublishedImport {
  id: string;
  dayCount: number;
}

interface ImportPreviewProps {
  admin: AdminTimetable;
  spreadsheet: Spreadsheet;
  enteredDates: CalendarDate[];
  onBack: () => void;
  onPublished: (publishedImport: PublishedImport) => void;
}

export function ImportPreview({
  admin,
  spreadsheet,
  enteredDates,
  onBack,
  onPublished,
}: ImportPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, timetable, today } = admin;
  const [publishImport] = usePublishTimetableImportMutation();
  const [mapping, setMapping] = useState<TimetableMapping>();
  const [answers, setAnswers] = useState<TimetableAnswers>({});
  useUnsavedChangesGuard(mapping !== undefined);

  // A retry of the same preview keeps its id, and so cannot publish twice.
  const { parsed, importId } = useMemo(
    () => ({
      parsed: parseTimetable(spreadsheet, {
        mapping,
        answers,
        defaultYear: getDateParts(today).year,
      }),
      importId: generateId(),
    }),
    [spreadsheet, mapping, answers, today],
  );
  const comparison = useMemo(
    () => compareWithCalculation(parsed.days, timetable),
    [parsed, timetable],
  );
  const { days } = comparison;

  async function publishDays(): Promise<void> {
    await publishImport({
      organizationId,
      importId,
      fileName: spreadsheet.fileName,
      days,
    }).unwrap();
    onPublished({ id: importId, dayCount: days.length });
  }

  const header = {
    title: t('timetableImport.previewTitle'),
    subtitle: spreadsheet.fileName || t('timetableImport.pastedCells'),
    onBack,
  };
  if (parsed.status === 'noTimes') {
    return (
      <Screen {...header}>
        <EmptyState
          icon="file-table-outline"
          tone="warning"
          title={t('timetableImport.noTimes.title')}
          message={t('timetableImport.noTimes.message')}
          action={{ label: t('timetableImport.noTimes.action'), onPress: onBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...header}
      footer={
        <Button
          isExpanded
          label={
            days.length > 0
              ? t('timetableImport.publish', { count: days.length })
              : t('timetable.publish')
          }
          isDisabled={days.length === 0}
          onPress={publishDays}
        />
      }
    >
      <Grid wideColumnCount={2} gap={20}>
        <Column>
          <ImportQuestions
            parsed={parsed}
            today={today}
            onAnswer={answer => setAnswers({ ...answers, ...answer })}
          />
          <ImportSummary days={days} enteredDates={enteredDates} />
          <ImportNotices parsed={parsed} comparison={comparison} today={today} />
          <ImportProblems problems={[...parsed.problems, ...comparison.clockChangeWarnings]} />
          <ImportedDays key={days[0]?.date} days={days} iqamahRules={timetable.iqamahRules} />
        </Column>
        <ImportColumns parsed={parsed} onChange={setMapping} />
      </Grid>
    </Screen>
  );
}
