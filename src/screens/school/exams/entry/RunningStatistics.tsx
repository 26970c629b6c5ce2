import { calculateAverageScore, calculateScoreTotal, formatPercentage } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandGradient } from '../../../../components/artwork/BrandGradient';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Column, Row } from '../../../../components/layout/Flex';
import { useIsWide } from '../../../../hooks/useIsWide';
import { joinDetails } from '../../../../utils/joinDetails';
import { formatScore } from '../../shared/formatScore';
import { useEnteredScores, type MarksFormProps } from './useEnteredScores';

const NO_VALUE = '–';

export function RunningStatistics({
  studentCount,
  ...formProps
}: MarksFormProps & { studentCount: number }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { maxMarks } = formProps;
  const scores = useEnteredScores(formProps);
  const total = calculateScoreTotal(scores, maxMarks);
  const statistics = [
    {
      label: joinDetails(t('exams.average'), total && formatPercentage(total)),
      value: total && formatScore({ score: calculateAverageScore(total, maxMarks), maxMarks }),
    },
    { label: t('exams.entry.highest'), value: total && Math.max(...scores) },
    ...(isWide ? [{ label: t('exams.entry.lowest'), value: total && Math.min(...scores) }] : []),
    {
      label: t('exams.entry.entered'),
      value: t('exams.entry.countOf', { markCount: scores.length, studentCount }),
    },
  ];

  return (
    <Card padding={12} accessibilityLabel={t('exams.entry.statistics')} style={{ borderWidth: 0 }}>
      <BrandGradient />
      <Row justify="space-around" isWrapping>
        {statistics.map(({ label, value }, index) => (
          <Column key={index} gap={0} align="center">
            <AppText variant="subtitle" weight="extrabold" color="onSky">
              {value ?? NO_VALUE}
            </AppText>
            <AppText variant="caption" color="onSky">
              {label}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
