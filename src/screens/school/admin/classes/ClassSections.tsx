import type { SchoolSection } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../components/common/Button';
import { Column, Row } from '../../../../components/layout/Flex';
import { RecordListSection } from '../RecordListSection';
import { SeatMeter } from '../SeatMeter';
import { StudentSheet } from '../students/StudentSheet';
import type { ClassProps } from './classProps';
import { getTeacherName } from './getTeacherName';
import { listClassSections } from './listClassSections';
import { SectionRoster } from './SectionRoster';
import { SectionSheet } from './SectionSheet';

interface SectionPanelProps extends Omit<ClassProps, 'schoolClass'> {
  section: SchoolSection;
  onEdit: () => void;
}

function SectionPanel({ organizationId, school, section, onEdit }: SectionPanelProps): ReactNode {
  const { t } = useTranslation();
  const [isAddingStudent, setIsAddingStudent] = useState(false);
  const params = { organizationId, sectionId: section.id };
  const name = section.sectionName;
  const hasStudents = section.studentCount > 0;

  return (
    <Column style={{ padding: 16 }}>
      <SeatMeter
        title={name}
        detail={getTeacherName(school, section.classTeacherId)}
        occupancy={section}
      />
      {hasStudents && <SectionRoster {...params} />}
      <Row isWrapping>
        {section.studentCount < section.capacity && (
          <Button
            isCompact
            variant="tinted"
            icon="plus"
            label={t('students.add')}
            onPress={() => setIsAddingStudent(true)}
          />
        )}
        {hasStudents && (
          <Button
            isCompact
            variant="secondary"
            label={t('school.classes.move')}
            accessibilityLabel={t('school.classes.moveFrom', { name })}
            to={{ screen: 'MoveStudents', params }}
          />
        )}
        <Button
          isCompact
          variant="secondary"
          label={t('common.edit')}
          accessibilityLabel={t('school.editRecord', { name })}
          onPress={onEdit}
        />
      </Row>
      {isAddingStudent && (
        <StudentSheet
          organizationId={organizationId}
          defaultSectionId={section.id}
          onClose={() => setIsAddingStudent(false)}
        />
      )}
    </Column>
  );
}

export function ClassSections(props: ClassProps): ReactNode {
  return (
    <RecordListSection
      kind="section"
      records={listClassSections(props.school, props.schoolClass)}
      renderRow={(section, openSheet) => (
        <SectionPanel key={section.id} {...props} section={section} onEdit={openSheet} />
      )}
      renderSheet={(section, closeSheet) => (
        <SectionSheet {...props} section={section} onClose={closeSheet} />
      )}
    />
  );
}
