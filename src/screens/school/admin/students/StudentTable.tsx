import {
  calculateAge,
  formatSectionName,
  type StudentFilter,
  type StudentSummary,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PressAction } from '../../../../components/animations/AnimatedPressable';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { DataTable, type TableColumn } from '../../../../components/lists/DataTable';
import { usePagingProps } from '../../../../components/lists/PagedList';
import type { VirtualListProps } from '../../../../components/lists/VirtualList';
import { LoadingPlaceholder } from '../../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../../components/states/QueryView';
import { useFormatters } from '../../../../hooks/useFormatters';
import { useListStudentsInfiniteQuery } from '../../../../services/studentsApi';
import { joinDetails } from '../../../../utils/joinDetails';
import { describeAge } from '../../shared/describeAge';
import { PersonCell } from '../../shared/PersonCell';
import { useSchoolToday } from '../../shared/useSchoolToday';

interface StudentTableProps extends Pick<
  VirtualListProps<StudentSummary>,
  'header' | 'emptyState'
> {
  organizationId: string;
  filter: StudentFilter;
}

export function StudentTable({
  organizationId,
  filter,
  ...listProps
}: StudentTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useSchoolToday(organizationId);
  const query = useListStudentsInfiniteQuery({ ...filter, organizationId });
  const pagingProps = usePagingProps(query);

  function getRowAction(student: StudentSummary): PressAction {
    return { to: { screen: 'Student', params: { organizationId, studentId: student.id } } };
  }

  const columns: TableColumn<StudentSummary>[] = [
    {
      title: t('students.student'),
      flex: 3,
      renderCell: ({ name }) => <PersonCell name={name} />,
    },
    { title: t('school.class'), flex: 2, renderCell: student => student.className },
    { title: t('school.section'), flex: 2, renderCell: student => student.sectionName },
    {
      title: t('students.dateOfBirth'),
      flex: 2,
      isOptional: true,
      renderCell: ({ dateOfBirth }) => dateOfBirth && formatDate(dateOfBirth, 'dayMonthYear'),
    },
    {
      title: t('students.ageColumn'),
      isEndAligned: true,
      renderCell: ({ dateOfBirth }) => dateOfBirth && String(calculateAge(dateOfBirth, today)),
    },
  ];

  return (
    <QueryView query={query} placeholder={<LoadingPlaceholder shape="table" />}>
      {() => (
        <DataTable
          {...listProps}
          {...pagingProps}
          columns={columns}
          getKey={student => student.id}
          getRowAction={getRowAction}
          renderPhoneRow={student => (
            <ListRow
              {...getRowAction(student)}
              leading={<Avatar name={student.name} />}
              title={student.name}
              subtitle={joinDetails(
                formatSectionName(student),
                describeAge(student.dateOfBirth, today),
              )}
            />
          )}
        />
      )}
    </QueryView>
  );
}
