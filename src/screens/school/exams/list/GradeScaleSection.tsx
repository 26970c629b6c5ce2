import type { Grade } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../../components/common/AppText';
import { Column, Row } from '../../../../components/layout/Flex';
import { Section } from '../../../../components/layout/Section';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { RADII, TONE_COLORS, type Tone } from '../../../../constants/theme';
import { useAppTheme } from '../../../../hooks/useAppTheme';
import { useGetGradeScaleQuery } from '../../../../services/examsApi';
import { getGradeTone } from '../getGradeTone';
import { GradeScaleSheet } from './GradeScaleSheet';

function GradeTile({ grade, tone }: { grade: Grade; tone: Tone }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Column
      accessible
      gap={0}
      align="center"
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <AppText variant="subtitle" weight="extrabold" color={foreground}>
        {grade.letter}
      </AppText>
      <AppText variant="label" color={foreground}>
        {t('exams.scale.fromPercentage', { minPct: grade.minPct })}
      </AppText>
    </Column>
  );
}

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
      <QueryView isCompact query={query} placeholder={<BlocksPlaceholder heights={[68]} />}>
        {({ grades }) => (
          <>
            <Row isWrapping gap={4}>
              {grades.map(grade => (
                <GradeTile key={grade.letter} grade={grade} tone={getGradeTone(grade, grades)} />
              ))}
            </Row>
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

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: 52,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: RADII.control,
  },
});
