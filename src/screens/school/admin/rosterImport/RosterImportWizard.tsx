import { skipToken } from '@reduxjs/toolkit/query';
import { rosterImportOptionsSchema, type RosterImportSummary, type Spreadsheet } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import type { ButtonProps } from '../../../../components/common/Button';
import { Notice } from '../../../../components/common/Notice';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { SpreadsheetPicker } from '../../../../components/import/SpreadsheetPicker';
import { combineQueries, QueryView } from '../../../../components/states/QueryView';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useUnsavedChangesGuard } from '../../../../hooks/useUnsavedChangesGuard';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import {
  useImportRosterMutation,
  usePreviewRosterImportQuery,
} from '../../../../services/studentRecordsApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { WizardScreen } from '../WizardScreen';
import { RosterColumnsStep } from './RosterColumnsStep';
import { RosterExample } from './RosterExample';
import { RosterPlacementStep } from './RosterPlacementStep';
import { RosterReviewStep } from './RosterReviewStep';
import { useRosterDraft, type RosterDraft } from './useRosterDraft';

const STEPS = ['file', 'columns', 'placement', 'review'] as const;

interface RosterImportWizardProps {
  organizationId: string;
  onImported: (summary: RosterImportSummary) => void;
}

function hasUsableColumns({ groups, isDateOrderAmbiguous, chosenDateOrder }: RosterDraft): boolean {
  return groups.length > 0 && (!isDateOrderAmbiguous || chosenDateOrder !== null);
}

function isImportable({ studentCount, sections }: RosterImportSummary): boolean {
  return studentCount > 0 && sections.every(section => section.shortfall === 0);
}

export function RosterImportWizard({
  organizationId,
  onImported,
}: RosterImportWizardProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const schoolQuery = useGetSchoolQuery(organizationId);
  const [importRoster] = useImportRosterMutation();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'file';
  const { draft, openSheet, updateDraft } = useRosterDraft(schoolQuery.currentData, today);
  const entries = draft?.entries ?? [];
  const previewQuery = usePreviewRosterImportQuery(
    step === 'review' ? { organizationId, entries, joinedOn: today } : skipToken,
  );
  const preview = previewQuery.currentData;
  const form = useAppForm({
    schema: rosterImportOptionsSchema,
    defaultValues: { joinedOn: today },
    onSubmit: async ({ joinedOn }) =>
      onImported(await importRoster({ organizationId, entries, joinedOn }).unwrap()),
  });
  useUnsavedChangesGuard(step !== 'file');

  function startDraft(spreadsheet: Spreadsheet): void {
    openSheet(spreadsheet);
    setStepIndex(STEPS.indexOf('columns'));
  }

  const actionsByStep: Partial<Record<typeof step, ButtonProps>> = {
    columns: { label: t('common.continue'), isDisabled: !draft || !hasUsableColumns(draft) },
    placement: {
      label: t('students.import.preview'),
      isDisabled: draft?.groups.some(group => !group.placement),
    },
    review: {
      label: preview?.studentCount
        ? t('students.import.submit', { count: preview.studentCount })
        : t('students.import.title'),
      isDisabled: !preview || !isImportable(preview),
      onPress: form.submit,
    },
  };

  return (
    <WizardScreen
      title={t('students.import.title')}
      stepTitles={STEPS.map(name => t(`students.import.steps.${name}`))}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      action={actionsByStep[step]}
      errorMessage={step === 'review' ? form.submitError : undefined}
      isScrollable={step !== 'placement'}
    >
      {step === 'file' && (
        <>
          <AppText color="secondary">{t('students.import.introduction')}</AppText>
          <RosterExample />
          <SpreadsheetPicker organizationId={organizationId} onRead={startDraft} />
          <Notice icon="shield-check-outline" message={t('students.import.safetyHint')} />
        </>
      )}
      {draft && step === 'columns' && (
        <RosterColumnsStep draft={draft} openSheet={openSheet} updateDraft={updateDraft} />
      )}
      {draft && step === 'placement' && (
        <QueryView query={schoolQuery}>
          {school => (
            <RosterPlacementStep
              organizationId={organizationId}
              school={school}
              draft={draft}
              updateDraft={updateDraft}
            />
          )}
        </QueryView>
      )}
      {draft && step === 'review' && (
        <>
          <DateTimeField
            form={form}
            name="joinedOn"
            mode="date"
            label={t('students.import.joinedOn')}
            hint={t('students.joinedOnHint')}
          />
          <QueryView query={combineQueries(schoolQuery, previewQuery)}>
            {([school, summary]) => (
              <RosterReviewStep
                organizationId={organizationId}
                school={school}
                draft={draft}
                summary={summary}
              />
            )}
          </QueryView>
        </>
      )}
    </WizardScreen>
  );
}
