import { findGrade, formatPercentage, sumScores, type GradeScale } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressRing } from '../../../../components/charts/ProgressRing';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Divider } from '../../../../components/common/Divider';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { formatScore } from '../../shared/formatScore';
import { getGradeTone } from '../getGradeTone';
import { GradeLabel } from '../GradeLabel';
import type { MarkGroup } from './markGroups';

export function MarkGroupCard({ group, grades }: GradeScale & { group: MarkGroup }): ReactNode {
  const { t } = useTranslation();
  const { title, subtitle, entries } = group;
  const total = {
    score: sumScores(entries.map(({ ratio }) => ratio.score)),
    maxMarks: sumScores(entries.map(({ ratio }) => ratio.maxMarks)),
  };
  const grade = findGrade({ ...total, grades });

  return (
    <Card gap={16} accessibilityLabel={title} style={{ flexGrow: 1 }}>
      <Row gap={16}>
        <ProgressRing size={68} strokeWidth={6} fraction={total.score / total.maxMarks}>
          <AppText isNumeric variant="caption" weight="extrabold" maxFontSizeMultiplier={1.2}>
            {formatPercentage(total)}
          </AppText>
        </ProgressRing>
        <Column isExpanded gap={2}>
          <AppText role="heading" aria-level={2} variant="heading">
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
          {grade && (
            <Row>
              <StatusLabel
                tone={getGradeTone(grade, grades)}
                label={t('exams.overallGrade', { letter: grade.letter })}
              />
            </Row>
          )}
        </Column>
      </Row>
      <Divider />
      {entries.map(({ id, label, ratio }) => (
        <Column key={id} gap={8}>
          <Row>
            <AppText weight="semibold" style={{ flex: 1 }}>
              {label}
            </AppText>
            <AppText variant="caption" color="secondary">
              {formatScore(ratio)}
            </AppText>
            <GradeLabel ratio={ratio} grades={grades} />
          </Row>
          <ProgressBar fraction={ratio.score / ratio.maxMarks} accessibilityLabel={label} />
        </Column>
      ))}
    </Card>
  );
}
