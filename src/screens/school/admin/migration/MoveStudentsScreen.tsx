import { formatSectionName } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../../../components/common/Button';
import { QueryView } from '../../../../components/states/QueryView';
import { useWrite } from '../../../../hooks/useWrite';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { migrateStudents, recordDepartures } from '../../../../services/studentRecordsApi';
import { WizardScreen } from '../WizardScreen';
import {
  MigrationReviewStep,
  SourceStep,
  StudentSelectionStep,
  TargetStep,
} from './MigrationSteps';
import { useMigrationDraft } from './useMigrationDraft';

const STEPS = ['source', 'students', 'target', 'review'] as const;

export function MoveStudentsScreen({ route }: RouteScreenProps<'MoveStudents'>): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const sendWrite = useWrite();
  const { organizationId, sectionId, studentId } = route.params;
  const query = useGetSchoolQuery(organizationId);
  const draft = useMigrationDraft(route.params, query.currentData?.sections ?? []);
  // A section in the URL completes the first step, and a student in it the second.
  const firstOpenStep = studentId ? 'target' : 'students';
  const [stepIndex, setStepIndex] = useState(sectionId ? STEPS.indexOf(firstOpenStep) : 0);
  const step = STEPS[stepIndex] ?? 'source';
  const { source, target, students, isGraduation, isComplete } = draft;
  const count = students.length;

  async function submitMigration(): Promise<void> {
    const studentIds = students.map(student => student.id);
    if (isGraduation) {
      await sendWrite(
        recordDepartures(organizationId, { status: 'alumni', studentIds }),
        t('students.move.graduated', { count }),
      );
    } else if (source && target) {
      await sendWrite(
        migrateStudents(organizationId, {
          sourceSectionId: source.id,
          targetSectionId: target.id,
          studentIds,
        }),
        t('students.move.done', { count, section: formatSectionName(target) }),
      );
    }
    goBack();
  }

  const actionsByStep: Record<typeof step, ButtonProps> = {
    source: { label: t('common.continue'), isDisabled: !source },
    students: { label: t('common.continue'), isDisabled: count === 0 },
    target: { label: t('students.move.review'), isDisabled: !isComplete },
    review: {
      label: t(isGraduation ? 'students.departure.alumni.submit' : 'students.move.submit', {
        count,
      }),
      isDisabled: !isComplete,
      onPress: submitMigration,
    },
  };

  return (
    <WizardScreen
      title={t('students.move.title')}
      stepTitles={STEPS.map(name => t(`students.move.steps.${name}`))}
      stepIndex={stepIndex}
      onStepChange={setStepIndex}
      action={actionsByStep[step]}
      isScrollable={step !== 'students'}
    >
      <QueryView query={query}>
        {() => (
          <>
            {step === 'source' && <SourceStep draft={draft} />}
            {step === 'students' && <StudentSelectionStep draft={draft} />}
            {step === 'target' && (
              <TargetStep
                draft={draft}
                onChangeStudents={() => setStepIndex(STEPS.indexOf('students'))}
              />
            )}
            {step === 'review' && <MigrationReviewStep draft={draft} />}
          </>
        )}
      </QueryView>
    </WizardScreen>
  );
}
