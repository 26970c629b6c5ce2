import type { StudentAssignment } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { DateTile } from '../../../../components/common/DateTile';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Row } from '../../../../components/layout/Flex';
import { useLanguage } from '../../../../hooks/useLanguage';
import { joinDetails } from '../../../../utils/joinDetails';
import { formatScore } from '../../shared/formatScore';
import { KIND_APPEARANCES } from '../assignmentAppearance';
import { describeCycle, formatAssignmentTitle } from '../assignmentTexts';

export function PastAssignmentRow({ assignment }: { assignment: StudentAssignment }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { result, description, fullMarks } = assignment;
  return (
    <ListRow
      leading={<DateTile date={assignment.dueDate} tone={KIND_APPEARANCES[assignment.kind].tone} />}
      title={formatAssignmentTitle(assignment, language)}
      subtitle={
        result
          ? joinDetails(
              t('lessons.mistakeCount', { count: result.mistakeCount }),
              t(`lessons.behaviourReports.${result.behaviour}`),
            )
          : describeCycle(assignment)
      }
      trailing={
        result ? (
          <AppText weight="bold">
            {formatScore({ score: result.score, maxMarks: fullMarks })}
          </AppText>
        ) : (
          <StatusLabel label={t(`lessons.unmarked.${assignment.kind}`)} />
        )
      }
    >
      {description ? (
        <AppText variant="caption" color="secondary">
          {description}
        </AppText>
      ) : null}
      {result?.note ? (
        <Row gap={4} align="flex-start">
          <Icon name="comment-quote-outline" size={16} color="primary" />
          <AppText variant="caption" style={{ flex: 1 }}>
            {result.note}
          </AppText>
        </Row>
      ) : null}
    </ListRow>
  );
}
