import type { AssignmentSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../../components/common/Button';
import { TextButton } from '../../../../components/common/TextButton';
import { Column } from '../../../../components/layout/Flex';
import { EmptyState } from '../../../../components/states/EmptyState';
import { useGoBack } from '../../../../navigation/useAppNavigation';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeAverage, describeProgress } from '../assignmentTexts';
import { NextAssignmentButton } from '../editor/NextAssignmentButton';
import type { MarkingSession } from './useMarkingSession';

interface MarkingSummaryProps {
  assignment: AssignmentSummary;
  session: MarkingSession;
}

/** Follows the last student. */
export function MarkingSummary({ assignment, session }: MarkingSummaryProps): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { remainingStudents, selectStudent } = session;
  const [nextStudent] = remainingStudents;

  return (
    <Column justify="center" align="center" style={{ flexGrow: 1 }}>
      <View>
        <EmptyState
          icon={nextStudent ? 'account-clock-outline' : 'check-all'}
          tone={nextStudent ? 'primary' : 'success'}
          title={
            nextStudent
              ? t('lessons.marking.remaining', { count: remainingStudents.length })
              : t('lessons.marking.complete')
          }
          message={joinDetails(describeProgress(assignment), describeAverage(assignment))}
        />
      </View>
      <Column gap={8}>
        <NextAssignmentButton assignment={assignment} onSaved={goBack} />
        {nextStudent && (
          <Button
            variant="secondary"
            label={t('lessons.marking.returnTo', { name: nextStudent.name })}
            onPress={() => selectStudent(nextStudent.id)}
          />
        )}
        <TextButton label={t('common.done')} onPress={goBack} />
      </Column>
    </Column>
  );
}
