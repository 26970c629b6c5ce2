import { formatSectionName, type Assignment, type AssignmentSummary } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { IconTile } from '../../../../components/common/IconTile';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { useFormatters } from '../../../../hooks/useFormatters';
import { toAssignmentKey } from '../../../../services/assignmentsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { KIND_APPEARANCES } from '../assignmentAppearance';
import {
  describeAverage,
  describeCycle,
  describeProgress,
  describeScoring,
  formatAssignmentTitle,
} from '../assignmentTexts';
import { EditAssignmentButton } from '../editor/EditAssignmentButton';
import { NextAssignmentButton } from '../editor/NextAssignmentButton';

export interface AssignmentChangeHandlers {
  onNextSaved: (nextAssignment: Assignment) => void;
  onRemoved: () => void;
}

export function AssignmentOverviewCard({
  assignment,
  onNextSaved,
  onRemoved,
}: AssignmentChangeHandlers & { assignment: AssignmentSummary }): ReactNode {
  const { t } = useTranslation();
  const { language, formatRelativeDate } = useFormatters();
  const today = useSchoolToday(assignment.organizationId);
  const { markedCount, studentCount, description } = assignment;
  const isComplete = markedCount >= studentCount;

  return (
    <Card>
      <Row gap={12}>
        <IconTile {...KIND_APPEARANCES[assignment.kind]} size={48} />
        <Column isExpanded gap={0}>
          <AppText role="heading" aria-level={2} variant="subtitle">
            {formatAssignmentTitle(assignment, language)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {joinDetails(formatSectionName(assignment), describeCycle(assignment))}
          </AppText>
        </Column>
        <EditAssignmentButton assignment={assignment} onRemoved={onRemoved} />
      </Row>
      {description ? <AppText>{description}</AppText> : null}
      <Row isWrapping>
        <StatusLabel
          tone="primary"
          icon="calendar-blank-outline"
          label={formatRelativeDate(assignment.dueDate, today)}
        />
        <StatusLabel label={describeScoring(assignment)} />
      </Row>
      <Column gap={8}>
        <Row justify="space-between" isWrapping>
          <AppText weight="bold">{describeProgress(assignment)}</AppText>
          <AppText variant="caption" color="secondary">
            {describeAverage(assignment)}
          </AppText>
        </Row>
        <ProgressBar
          fraction={markedCount / studentCount}
          tone={isComplete ? 'success' : 'primary'}
          accessibilityLabel={describeProgress(assignment)}
        />
      </Column>
      <Row isWrapping>
        <NextAssignmentButton
          isExpanded={isComplete}
          variant={isComplete ? 'primary' : 'secondary'}
          assignment={assignment}
          onSaved={onNextSaved}
        />
        {!isComplete && (
          <Button
            isExpanded
            label={t('lessons.mark')}
            to={{ screen: 'Marking', params: toAssignmentKey(assignment) }}
          />
        )}
      </Row>
    </Card>
  );
}
