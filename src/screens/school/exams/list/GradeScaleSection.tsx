import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { Column, Row } from '../../../../components/layout/Flex';
import { Section } from '../../../../components/layout/Section';
import { QueryView } from '../../../../components/states/QueryView';
import { useGetGradeScaleQuery } from '../../../../services/examsApi';
import { getGradeTone } from '../getGradeTone';
import { GradeScaleSheet } from './GradeScaleSheet';

interface GradeScaleSectionProps {
  organizationId: string;
  canEdit: boolean;
}

export function GradeScaleSection({ organizationId, canEdit }: GradeScaleSectionProps): ReactNode {
  const { t } = useTranslation();
  const query = useGetGradeScaleQuery(organizationId);
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    label: t('common.edit'),
    accessibilityLabel: t('exams.scale.edit'),
    onPress: () => setIsEditing(true),
  };

  return (
    <Section
      title={t('exams.scale.title')}
      action={canEdit && query.currentData ? editAction : undefined}
    >
      <QueryView isCompact query={query}>
        {({ grades }) => (
          <>
            <Card gap={16}>
              {grades.map(grade => (
                <Column key={grade.letter} gap={4}>
                  <Row justify="space-between">
                    <AppText weight="bold">{grade.letter}</AppText>
                    <AppText variant="caption" color="secondary">
                      {t('exams.scale.fromPercentage', { minPct: grade.minPct })}
                    </AppText>
                  </Row>
                  <ProgressBar
                    fraction={grade.minPct / 100}
                    tone={getGradeTone(grade, grades)}
                    accessibilityLabel={grade.letter}
                  />
                </Column>
              ))}
            </Card>
            {isEditing && (
              <GradeScaleSheet
                organizationId={organizationId}
                grades={grades}
                onClose={() => setIsEditing(false)}
              />
            )}
          </>
        )}
      </QueryView>
    </Section>
  );
}
