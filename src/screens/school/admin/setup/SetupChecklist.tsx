import { countEnrolledStudents, type SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { ListRow } from '../../../../components/common/ListRow';
import { ProgressBar } from '../../../../components/common/ProgressBar';
import { RowGroup } from '../../../../components/common/RowGroup';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import type { IconName } from '../../../../constants/icons';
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

/** Renders nothing once every step is done. */
export function SetupChecklist({ organizationId, school }: SetupChecklistProps): ReactNode {
  const { t } = useTranslation();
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
  const doneCount = steps.filter(step => step.isDone).length;
  const progressText = t('school.checklist.progress', { doneCount, total: steps.length });

  if (doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <Column gap={8} style={{ padding: 16 }}>
          <Row justify="space-between" isWrapping>
            <AppText role="heading" aria-level={2} variant="heading">
              {t('school.checklist.title')}
            </AppText>
            <StatusLabel tone="primary" label={progressText} />
          </Row>
          <ProgressBar fraction={doneCount / steps.length} accessibilityLabel={progressText} />
        </Column>
        {steps.map(({ name, icon, isDone, action }) => (
          <ListRow
            {...action}
            key={name}
            icon={isDone ? 'check' : icon}
            tone={isDone ? 'success' : 'primary'}
            title={t(`school.checklist.${name}.title`)}
            subtitle={isDone ? undefined : t(`school.checklist.${name}.hint`)}
            trailing={isDone && <StatusLabel tone="success" label={t('common.done')} />}
          />
        ))}
      </RowGroup>
      {sheetName === 'settings' && <SchoolSettingsSheet {...sheetProps} school={school} />}
      {sheetName === 'term' && <DateRangeSheet {...sheetProps} kind="term" />}
      {sheetName === 'program' && <ProgramSheet {...sheetProps} />}
    </>
  );
}
