import { formatSectionName, type AssignmentSummary, type CalendarDate } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { Column } from '../../../../components/layout/Flex';
import { useFormatters } from '../../../../hooks/useFormatters';
import { toAssignmentKey } from '../../../../services/assignmentsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { KIND_APPEARANCES } from '../assignmentAppearance';
import { describeAverage, describeProgress, formatAssignmentTitle } from '../assignmentTexts';

interface AssignmentCardProps extends PressAction {
  assignment: AssignmentSummary;
  today: CalendarDate;
  hasDateHeading: boolean;
  isHighlighted: boolean;
}

export function AssignmentCard({
  assignment,
  today,
  hasDateHeading,
  ...rowProps
}: AssignmentCardProps): ReactNode {
  const { t } = useTranslation();
  const { language, formatRelativeDate } = useFormatters();
  const { description, dueDate, markedCount, studentCount } = assignment;
  const title = formatAssignmentTitle(assignment, language);
  const needsMarking = dueDate <= today && markedCount < studentCount;
  const progressText = describeProgress(assignment);

  return (
    <Column gap={8}>
      {hasDateHeading && (
        <AppText
          role="heading"
          aria-level={2}
          variant="label"
          color={dueDate === today ? 'primary' : 'secondary'}
        >
          {formatRelativeDate(dueDate, today, 'weekdayDayMonth').toUpperCase()}
        </AppText>
      )}
      <RowGroup>
        <ListRow
          {...rowProps}
          {...KIND_APPEARANCES[assignment.kind]}
          title={title}
          subtitle={joinDetails(
            formatSectionName(assignment),
            t(`lessons.cycles.${assignment.cycle}`),
          )}
          actions={
            needsMarking && (
              <Button
                isCompact
                variant={dueDate === today ? 'primary' : 'secondary'}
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
            <AppText
              variant="caption"
              weight="semibold"
              color={markedCount < studentCount ? 'warning' : 'success'}
            >
              {joinDetails(progressText, !needsMarking && describeAverage(assignment))}
            </AppText>
          )}
        </ListRow>
      </RowGroup>
    </Column>
  );
}
