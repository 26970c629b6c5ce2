import { calculateAssignmentScore } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressRing } from '../../../../components/charts/ProgressRing';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Column } from '../../../../components/layout/Flex';
import { formatScore } from '../../shared/formatScore';
import { BehaviourChoice } from './BehaviourChoice';
import type { MarkingProps } from './markingProps';
import { MistakeCounter } from './MistakeCounter';
import { NoteInput } from './NoteInput';
import { TaskRow } from './TaskRow';

interface MarkingPanelProps extends MarkingProps {
  /** Undefined when the roster is already beside the panel. */
  onOpenRoster: (() => void) | undefined;
}

export function MarkingPanel({ assignment, marking, onOpenRoster }: MarkingPanelProps): ReactNode {
  const { t } = useTranslation();
  const { student, values, previousResult, isHeard, updateValues } = marking;
  const score = calculateAssignmentScore({ ...assignment, ...values });

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={student.name} />}
          title={student.name}
          subtitle={
            previousResult
              ? t(`lessons.marking.previous.${assignment.kind}`, {
                  score: formatScore(previousResult),
                })
              : t('lessons.marking.noPrevious')
          }
          trailing={onOpenRoster && <Icon name="chevron-down" />}
          onPress={onOpenRoster}
        />
        <TaskRow assignment={assignment} marking={marking} />
      </RowGroup>
      <Card padding={20} gap={16}>
        <Column accessible role="status" align="center">
          <ProgressRing
            size={160}
            strokeWidth={14}
            fraction={isHeard ? score / assignment.fullMarks : 0}
          >
            <AppText
              isNumeric
              variant={String(score).length > 4 ? 'title' : 'display'}
              color={isHeard ? 'text' : 'secondary'}
            >
              {isHeard ? score : '–'}
            </AppText>
            <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
              {isHeard
                ? t('exams.outOf', { maxMarks: assignment.fullMarks })
                : t(`lessons.unmarked.${assignment.kind}`)}
            </AppText>
          </ProgressRing>
        </Column>
        <MistakeCounter marking={marking} />
      </Card>
      <BehaviourChoice
        value={isHeard ? values.behaviour : undefined}
        onChange={behaviour => updateValues({ behaviour })}
      />
      <NoteInput key={student.id} value={values.note} onChange={note => updateValues({ note })} />
    </>
  );
}
