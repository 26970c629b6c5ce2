import type { TeachingSchool } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AnimatedPressable } from '../../../../components/animations/AnimatedPressable';
import { AppText } from '../../../../components/common/AppText';
import { Avatar } from '../../../../components/common/Avatar';
import { TextButton } from '../../../../components/common/TextButton';
import { Row } from '../../../../components/layout/Flex';
import { BlocksPlaceholder } from '../../../../components/states/BlocksPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { MIN_TOUCH_SIZE, RADII } from '../../../../constants/theme';
import { useFittingColumnCount } from '../../../../hooks/useFittingColumnCount';
import { useTeachingSchool } from '../../shared/useTeachingSchool';

const MAX_CELL_COUNT = 6;
const MIN_COLUMN_WIDTH = 180;

interface SectionRosterProps {
  organizationId: string;
  sectionId: string;
}

/** The section's first students. If there are more, the last cell links to them all. */
export function SectionRoster({ organizationId, sectionId }: SectionRosterProps): ReactNode {
  const { t } = useTranslation();
  const columnCount = useFittingColumnCount(MIN_COLUMN_WIDTH, 3);

  function renderStudents({ sections }: TeachingSchool): ReactNode {
    const section = sections.find(({ id }) => id === sectionId);
    const students = section?.students.filter(student => student.leftOn === null) ?? [];
    const isTruncated = students.length > MAX_CELL_COUNT;
    return (
      <Row isWrapping gap={0}>
        {students
          .slice(0, isTruncated ? MAX_CELL_COUNT - 1 : MAX_CELL_COUNT)
          .map(({ id: studentId, name }) => (
            <AnimatedPressable
              key={studentId}
              to={{ screen: 'Student', params: { organizationId, studentId } }}
              style={[styles.student, { width: `${99 / columnCount}%` }]}
            >
              <Avatar name={name} size={32} />
              <AppText variant="caption" weight="semibold" style={styles.name}>
                {name}
              </AppText>
            </AnimatedPressable>
          ))}
        {isTruncated && (
          <TextButton
            label={t('school.classes.allStudents', { total: students.length })}
            trailingIcon="chevron-right"
            to={{ screen: 'Students', params: { organizationId, sectionId } }}
          />
        )}
      </Row>
    );
  }

  return (
    <QueryView
      isCompact
      query={useTeachingSchool(organizationId)}
      placeholder={<BlocksPlaceholder heights={[140]} />}
    >
      {renderStudents}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  student: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minWidth: 146,
    minHeight: MIN_TOUCH_SIZE,
    paddingEnd: 8,
    paddingVertical: 4,
    borderRadius: RADII.tile,
  },
  name: { flex: 1 },
});
