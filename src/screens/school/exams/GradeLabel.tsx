import { findGrade, formatPercentage, type GradeScale, type ScoreRatio } from '@riwaq/core';
import type { ReactNode } from 'react';
import { StatusLabel } from '../../../components/common/StatusLabel';
import { joinDetails } from '../../../utils/joinDetails';
import { getGradeTone } from './getGradeTone';

interface GradeLabelProps extends GradeScale {
  ratio: ScoreRatio;
}

/** "A · 92%", or only the percentage when it is below every grade. */
export function GradeLabel({ ratio, grades }: GradeLabelProps): ReactNode {
  const grade = findGrade({ ...ratio, grades });
  return (
    <StatusLabel
      tone={grade && getGradeTone(grade, grades)}
      label={joinDetails(grade?.letter, formatPercentage(ratio))}
    />
  );
}
