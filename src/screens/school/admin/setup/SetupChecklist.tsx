import { countEnrolledStudents, type SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { ProgressRing } from '../../../../components/charts/ProgressRing';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { ListRow } from '../../../../components/common/ListRow';
import { Column, Row } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Section } from '../../../../components/layout/Section';
import type { IconName } from '../../../../constants/icons';
import { useIsWide } from '../../../../hooks/useIsWide';
import { DateRangeSheet } from './DateRangeSheet';
import { ProgramSheet } from './ProgramSheet';
import { SchoolSettingsSheet } from './SchoolSettingsSheet';

interface SetupStep {
  name: 'settings' | 'term' | 'classes' | 'students' | 'teachers' | 'subjects' | 'program';
  icon: IconName;
  isDone: boolean;
  action: PressAction;
}

interface SetupChecklistProps {
  organizationId: string;
  school: SchoolStructure;
}

/** The next step as a button, above the others that remain. Renders nothing once every step is done. */
export function SetupChecklist({ organizationId, school }: SetupChecklistProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [sheetName, setSheetName] = useState<'settings' | 'term' | 'program' | null>(null);
  const params = { organizationId };
  const sheetProps = { organizationId, onClose: () => setSheetName(null) };

  const steps: SetupStep[] = [
    {
      name: 'settings',
      icon: 'calendar-week-outline',
      isDone: school.hasSavedSettings,
      action: { onPress: () => setSheetName('settings') },
    },
    {
      name: 'term',
      icon: 'calendar-range-outline',
      isDone: school.terms.length > 0,
      action: { onPress: () => setSheetName('term') },
    },
    {
      name: 'teachers',
      icon: 'human-male-board',
      isDone: school.teachers.length > 0,
      action: { to: { screen: 'Team', params } },
    },
    {
      name: 'classes',
      icon: 'google-classroom',
      isDone: school.sections.length > 0,
      action: { to: { screen: 'Classes', params } },
    },
    {
      name: 'subjects',
      icon: 'book-education-outline',
      isDone: school.subjects.length > 0,
      action: { to: { screen: 'Classes', params } },
    },
    {
      name: 'students',
      icon: 'account-group-outline',
      isDone: countEnrolledStudents(school.sections) > 0,
      action: { to: { screen: 'Students', params } },
    },
    {
      name: 'program',
      icon: 'school-outline',
      isDone: school.programs.length > 0,
      action: { onPress: () => setSheetName('program') },
    },
  ];
  const remainingSteps = steps.filter(step => !step.isDone);
  const doneCount = steps.length - remainingSteps.length;
  const [nextStep, ...laterSteps] = remainingSteps;

  if (!nextStep) {
    return null;
  }
  return (
    <>
      <Card gap={16} style={isWide && { flexDirection: 'row', alignItems: 'center' }}>
        <Row gap={16} isExpanded={isWide}>
          <ProgressRing fraction={doneCount / steps.length} size={64} strokeWidth={7}>
            <Icon name="school-outline" color="primary" size={26} />
          </ProgressRing>
          <Column isExpanded gap={0}>
            <AppText role="heading" aria-level={2} variant="subtitle" weight="extrabold">
              {t('school.checklist.title')}
            </AppText>
            <AppText color="secondary">
              {t('school.checklist.progress', { doneCount, total: steps.length })}
            </AppText>
          </Column>
        </Row>
        <Button
          {...nextStep.action}
          icon={nextStep.icon}
          label={t(`school.checklist.${nextStep.name}.title`)}
        />
      </Card>
      {laterSteps.length > 0 && (
        <Section title={t('school.checklist.later')}>
          <Grid wideColumnCount={2} gap={isWide ? 12 : 8}>
            {laterSteps.map(({ name, icon, action }) => (
              <Card key={name} padding={0} style={{ flexGrow: 1, justifyContent: 'center' }}>
                <ListRow
                  {...action}
                  icon={icon}
                  title={t(`school.checklist.${name}.title`)}
                  subtitle={t(`school.checklist.${name}.hint`)}
                />
              </Card>
            ))}
          </Grid>
        </Section>
      )}
      {sheetName === 'settings' && <SchoolSettingsSheet {...sheetProps} school={school} />}
      {sheetName === 'term' && <DateRangeSheet {...sheetProps} kind="term" />}
      {sheetName === 'program' && <ProgramSheet {...sheetProps} />}
    </>
  );
}
