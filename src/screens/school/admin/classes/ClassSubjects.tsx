import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../../components/common/ListRow';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Row } from '../../../../components/layout/Flex';
import { joinDetails } from '../../../../utils/joinDetails';
import { RecordListSection } from '../RecordListSection';
import type { ClassProps } from './classProps';
import { getTeacherName } from './getTeacherName';
import { SubjectSheet } from './SubjectSheet';

export function ClassSubjects(props: ClassProps): ReactNode {
  const { t } = useTranslation();
  const { school, schoolClass } = props;
  return (
    <RecordListSection
      kind="subject"
      records={school.subjects.filter(subject => subject.classId === schoolClass.id)}
      renderRow={({ id, name, teacherId, syllabus, author }, openSheet) => (
        <ListRow
          key={id}
          icon="book-education-outline"
          tone="success"
          title={name}
          subtitle={joinDetails(syllabus, author && t('school.byAuthor', { author }))}
          onPress={openSheet}
        >
          <Row style={{ paddingTop: 2 }}>
            <StatusLabel
              icon="human-male-board"
              tone={teacherId ? 'neutral' : 'warning'}
              label={getTeacherName(school, teacherId)}
            />
          </Row>
        </ListRow>
      )}
      renderSheet={(subject, closeSheet) => (
        <SubjectSheet {...props} subject={subject} onClose={closeSheet} />
      )}
    />
  );
}
