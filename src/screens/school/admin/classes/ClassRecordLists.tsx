import type { SchoolSection, SchoolStructure } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Button } from '../../../../components/common/Button';
import { IconButton } from '../../../../components/common/IconButton';
import { ListRow } from '../../../../components/common/ListRow';
import { Column, Row } from '../../../../components/layout/Flex';
import { RecordListSection } from '../RecordListSection';
import { SeatMeter } from '../SeatMeter';
import { getTeacherName } from './getTeacherName';
import { SectionSheet } from './SectionSheet';
import { SubjectSheet } from './SubjectSheet';

interface ClassRecordListProps {
  organizationId: string;
  classId: string;
  school: SchoolStructure;
}

export function ClassSectionList({
  organizationId,
  classId,
  school,
}: ClassRecordListProps): ReactNode {
  const { t } = useTranslation();

  function renderRow(section: SchoolSection, openSheet: () => void): ReactNode {
    const params = { organizationId, sectionId: section.id };
    return (
      <Column key={section.id} style={{ padding: 16 }}>
        <SeatMeter
          title={section.sectionName}
          detail={getTeacherName(school, section.classTeacherId)}
          occupancy={section}
        />
        <Row isWrapping>
          <Button
            isCompact
            isExpanded
            variant="tinted"
            label={t('students.title')}
            to={{ screen: 'Students', params }}
          />
          {section.studentCount > 0 && (
            <Button
              isCompact
              isExpanded
              variant="secondary"
              label={t('students.move.title')}
              to={{ screen: 'MoveStudents', params }}
            />
          )}
          <IconButton
            icon="pencil-outline"
            label={t('school.editRecord', { name: section.sectionName })}
            onPress={openSheet}
          />
        </Row>
      </Column>
    );
  }

  return (
    <RecordListSection
      kind="section"
      records={school.sections.filter(section => section.classId === classId)}
      renderRow={renderRow}
      renderSheet={(section, closeSheet) => (
        <SectionSheet
          organizationId={organizationId}
          classId={classId}
          teachers={school.teachers}
          section={section}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export function ClassSubjectList({
  organizationId,
  classId,
  school,
}: ClassRecordListProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordListSection
      kind="subject"
      records={school.subjects.filter(subject => subject.classId === classId)}
      renderRow={({ id, name, teacherId, syllabus, author }, openSheet) => (
        <ListRow
          key={id}
          icon="book-education-outline"
          tone="success"
          title={name}
          subtitle={getTeacherName(school, teacherId)}
          onPress={openSheet}
        >
          {syllabus ? (
            <AppText variant="caption" numberOfLines={3}>
              {syllabus}
            </AppText>
          ) : null}
          {author ? (
            <AppText variant="caption" color="secondary">
              {t('school.byAuthor', { author })}
            </AppText>
          ) : null}
        </ListRow>
      )}
      renderSheet={(subject, closeSheet) => (
        <SubjectSheet
          organizationId={organizationId}
          classId={classId}
          teachers={school.teachers}
          subject={subject}
          onClose={closeSheet}
        />
      )}
    />
  );
}
