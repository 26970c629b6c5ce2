import type { SchoolClass, SchoolStructure } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../../components/common/AppText';
import { Card } from '../../../../components/common/Card';
import { Icon } from '../../../../components/common/Icon';
import { IconTile } from '../../../../components/common/IconTile';
import { StatusLabel } from '../../../../components/common/StatusLabel';
import { Column, Row } from '../../../../components/layout/Flex';
import { Grid } from '../../../../components/layout/Grid';
import { Screen } from '../../../../components/layout/Screen';
import { EmptyState } from '../../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useMembership } from '../../../../hooks/useCurrentUser';
import type { RouteScreenProps } from '../../../../navigation/routeTypes';
import { useGetSchoolQuery } from '../../../../services/schoolApi';
import { SeatMeter } from '../SeatMeter';
import { ClassSheet } from './ClassSheet';
import { describeClass } from './describeClass';
import { getTeacherName } from './getTeacherName';

interface ClassOverviewCardProps {
  organizationId: string;
  school: SchoolStructure;
  schoolClass: SchoolClass;
}

function ClassOverviewCard({
  organizationId,
  school,
  schoolClass,
}: ClassOverviewCardProps): ReactNode {
  const { id: classId, name } = schoolClass;
  const sections = school.sections.filter(section => section.classId === classId);
  const subjects = school.subjects.filter(subject => subject.classId === classId);
  return (
    <Card
      gap={16}
      style={{ flexGrow: 1 }}
      to={{ screen: 'SchoolClass', params: { organizationId, classId } }}
    >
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
      {sections.map(section => (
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

export function ClassesScreen({ route }: RouteScreenProps<'Classes'>): ReactNode {
  const { t } = useTranslation();
  const { organizationId } = route.params;
  const query = useGetSchoolQuery(organizationId);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { label: t('school.records.class.add'), onPress: () => setIsAdding(true) };

  return (
    <Screen
      title={t('school.classes.title')}
      subtitle={useMembership(organizationId).organizationName}
      actions={[
        {
          icon: 'swap-horizontal',
          label: t('students.move.title'),
          to: { screen: 'MoveStudents', params: { organizationId } },
        },
        { ...addAction, icon: 'plus', isPrimary: true },
      ]}
      onRefresh={query.refetch}
    >
      <QueryView query={query} placeholder={<LoadingPlaceholder shape="cards" />}>
        {school =>
          school.classes.length === 0 ? (
            <EmptyState
              icon="google-classroom"
              title={t('school.classes.empty.title')}
              message={t('school.classes.empty.message')}
              action={addAction}
              secondaryAction={{
                label: t('students.import.title'),
                to: { screen: 'RosterImport', params: { organizationId } },
              }}
            />
          ) : (
            <Grid wideColumnCount={2}>
              {school.classes.map(schoolClass => (
                <ClassOverviewCard
                  key={schoolClass.id}
                  organizationId={organizationId}
                  school={school}
                  schoolClass={schoolClass}
                />
              ))}
            </Grid>
          )
        }
      </QueryView>
      {isAdding && (
        <ClassSheet
          organizationId={organizationId}
          programs={query.currentData?.programs ?? []}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}
