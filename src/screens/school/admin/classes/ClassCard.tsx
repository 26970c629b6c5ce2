import type { ReactNode } from 'react';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { IconTile } from '../../../../components/common/IconTile';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { SeatMeter } from '../SeatMeter';
import type { ClassProps } from './classProps';
import { describeClass } from './describeClass';
import { getTeacherName } from './getTeacherName';
import { listClassSections } from './listClassSections';

export function ClassCard({ organizationId, school, schoolClass }: ClassProps): ReactNode {
  const { id: classId, name } = schoolClass;
  const subjects = school.subjects.filter(subject => subject.classId === classId);
  return (
    <Card gap={16} to={{ screen: 'SchoolClass', params: { organizationId, classId } }}>
      <Row gap={12}>
        <IconTile icon="google-classroom" />
        <Column isExpanded gap={0}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="secondary">
            {describeClass(school, schoolClass)}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="secondary" />
      </Row>
      {listClassSections(school, schoolClass).map(section => (
        <SeatMeter
          key={section.id}
          title={section.sectionName}
          detail={getTeacherName(school, section.classTeacherId)}
          occupancy={section}
        />
      ))}
      {subjects.length > 0 && (
        <Row gap={4} isWrapping>
          {subjects.map(subject => (
            <StatusLabel key={subject.id} label={subject.name} />
          ))}
        </Row>
      )}
    </Card>
  );
}
