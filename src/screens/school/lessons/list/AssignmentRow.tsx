import {
  formatSectionName,
  isAwaitingMarking,
  type AssignmentSummary,
  type CalendarDate,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { ListRow } from '../../../../components/common/ListRow';
import { useLanguage } from '../../../../hooks/useLanguage';
import { toAssignmentKey } from '../../../../services/assignmentsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { KIND_APPEARANCES } from '../assignmentAppearance';
import { describeAverage, describeProgress, formatAssignmentTitle } from '../assignmentTexts';

interface AssignmentRowProps extends PressAction {
  assignment: AssignmentSummary;
  today: CalendarDate;
  isHighlighted: boolean;
}

export function AssignmentRow({ assignment, today, ...rowProps }: AssignmentRowProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { description, markedCount } = assignment;
  const title = formatAssignmentTitle(assignment, language);
  const needsMarking = isAwaitingMarking(assignment, today);
  const progressText = describeProgress(assignment);

  return (
    <ListRow
      {...rowProps}
      {...KIND_APPEARANCES[assignment.kind]}
      title={title}
      subtitle={joinDetails(formatSectionName(assignment), t(`lessons.cycles.${assignment.cycle}`))}
      actions={
        needsMarking && (
          <Button
            isCompact
            variant={rowProps.isHighlighted ? 'secondary' : 'tinted'}
            label={t('lessons.mark')}
            accessibilityLabel={t('lessons.markNamed', {
              name: joinDetails(title, formatSectionName(assignment)),
            })}
            to={{ screen: 'Marking', params: toAssignmentKey(assignment) }}
          />
        )
      }
    >
      {description ? (
        <AppText variant="caption" numberOfLines={1}>
          {description}
        </AppText>
      ) : null}
      {(needsMarking || markedCount > 0) && (
        <AppText variant="caption" weight="semibold" color={needsMarking ? 'warning' : 'success'}>
          {joinDetails(progressText, !needsMarking && describeAverage(assignment))}
        </AppText>
      )}
    </ListRow>
  );
}
