import { formatPassage, type MarkingSheet, type RosterStudent } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../components/animations/AnimatedPressable';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { useLanguage } from '../../../hooks/useLanguage';
import { joinDetails } from '../../../utils/joinDetails';
import { formatScore } from '../shared/formatScore';

interface ResultRowProps extends PressAction {
  sheet: MarkingSheet;
  student: RosterStudent;
  hasUnsavedChanges?: boolean;
  isHighlighted?: boolean;
}

export function ResultRow({
  sheet,
  student,
  hasUnsavedChanges,
  ...rowProps
}: ResultRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const result = sheet.results.find(({ studentId }) => studentId === student.id);
  const scoreText = result && (
    <AppText weight="bold">
      {formatScore({ score: result.score, maxMarks: sheet.assignment.fullMarks })}
    </AppText>
  );
  return (
    <ListRow
      {...rowProps}
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={
        result
          ? joinDetails(
              result.ownPassage && formatPassage(result.ownPassage, language),
              t('lessons.mistakeCount', { count: result.mistakeCount }),
              t(`lessons.behaviours.${result.behaviour}`),
            )
          : t(`lessons.unmarked.${sheet.assignment.kind}`)
      }
      trailing={
        hasUnsavedChanges ? (
          <StatusLabel tone="warning" label={t('lessons.marking.unsaved')} />
        ) : (
          scoreText
        )
      }
    />
  );
}
