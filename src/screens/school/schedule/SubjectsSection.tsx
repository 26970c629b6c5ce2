import type { Subject } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { Column, Row } from '../../../components/layout/Flex';
import { Grid } from '../../../components/layout/Grid';
import { Section } from '../../../components/layout/Section';
import { joinDetails } from '../../../utils/joinDetails';
import { getSubjectTone } from './getSubjectTone';
import type { ScheduleOwnerProps } from './scheduleDays';

/** What a section studies or a teacher teaches, with each syllabus and its author. */
export function SubjectsSection({ school, owner }: ScheduleOwnerProps): ReactNode {
  const { t } = useTranslation();
  const isSection = owner.kind === 'section';
  const classId = school.sections.find(({ id }) => id === owner.id)?.classId;
  const subjects = school.subjects.filter(subject =>
    isSection ? subject.classId === classId : subject.teacherId === owner.id,
  );

  function renderSubject(subject: Subject): ReactNode {
    const teacherName = school.teachers.find(({ id }) => id === subject.teacherId)?.name;
    const className = school.classes.find(({ id }) => id === subject.classId)?.name;
    return (
      <Card key={subject.id} gap={8} style={{ flexGrow: 1 }}>
        <Row gap={12}>
          <IconTile
            icon="book-education-outline"
            tone={getSubjectTone(school.subjects, subject.id)}
          />
          <Column isExpanded gap={0}>
            <AppText weight="bold">
              {joinDetails(subject.name, isSection ? teacherName : className)}
            </AppText>
            {subject.author !== '' && (
              <AppText variant="caption" color="secondary">
                {t('school.byAuthor', { author: subject.author })}
              </AppText>
            )}
          </Column>
        </Row>
        {subject.syllabus !== '' && <AppText variant="caption">{subject.syllabus}</AppText>}
      </Card>
    );
  }

  if (subjects.length === 0) {
    return null;
  }
  return (
    <Section title={t('schedule.syllabus')}>
      <Grid wideColumnCount={3}>{subjects.map(renderSubject)}</Grid>
    </Section>
  );
}
