import type { RosterEntry, RosterProblem } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { RowProblemList, type RowProblem } from '../../../../components/import/RowProblemList';
import { Section } from '../../../../components/layout/Section';
import { describeFieldIssue } from '../../../../i18n/describeError';

interface RosterProblemsProps {
  problems: RosterProblem[];
  namesakes: RosterEntry[];
}

export function RosterProblems({ problems, namesakes }: RosterProblemsProps): ReactNode {
  const { t } = useTranslation();
  const rowProblems = [
    ...problems.map(({ rowNumber, studentName, value, ...issue }): RowProblem => ({
      rowNumber,
      subject: studentName,
      tone: 'danger',
      message: value
        ? t('students.import.invalidCell', {
            value,
            reason:
              issue.messageKey === 'invalidDate'
                ? t('students.import.invalidDate')
                : describeFieldIssue(issue),
          })
        : describeFieldIssue(issue),
    })),
    ...namesakes.map(({ rowNumber, name }): RowProblem => ({
      rowNumber,
      subject: name,
      tone: 'warning',
      message: t('students.import.namesake'),
    })),
  ];

  if (rowProblems.length === 0) {
    return null;
  }
  return (
    <Section title={t('students.import.problems')}>
      <RowProblemList problems={rowProblems} />
      {problems.length > 0 && (
        <AppText variant="caption" color="secondary">
          {t('students.import.problemsHint')}
        </AppText>
      )}
    </Section>
  );
}
