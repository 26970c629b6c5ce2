import { formatSectionName, type StudentFilter, type StudentSummary } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { SearchField } from '../../../components/common/SearchField';
import { PagedList } from '../../../components/lists/PagedList';
import { Sheet } from '../../../components/overlays/Sheet';
import { NoMatchesState } from '../../../components/states/NoMatchesState';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useListStudentsInfiniteQuery } from '../../../services/studentsApi';
import { joinDetails } from '../../../utils/joinDetails';

export interface StudentPickerSheetProps {
  organizationId: string;
  /** Defaults to active students. Pass `{}` to include those who have left. */
  filter?: Omit<StudentFilter, 'query'>;
  onSelect: (student: StudentSummary) => unknown;
  onClose: () => void;
}

/** Searches the students whom the admin or teacher may read. Picks one and closes. */
export function StudentPickerSheet({
  organizationId,
  filter = { status: 'active' },
  onSelect,
  onClose,
}: StudentPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useListStudentsInfiniteQuery({
    ...filter,
    organizationId,
    query: useDebouncedValue(searchText),
  });

  function selectStudent(student: StudentSummary): unknown {
    onClose();
    return onSelect(student);
  }

  return (
    <Sheet title={t('students.chooseStudent')} isScrollable={false} onClose={onClose}>
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('students.search')} />
      <PagedList
        query={query}
        getKey={student => student.id}
        emptyState={<NoMatchesState />}
        renderItem={student => (
          <ListRow
            title={student.name}
            subtitle={joinDetails(
              formatSectionName(student),
              student.status !== 'active' && t(`students.statuses.${student.status}`),
            )}
            leading={<Avatar name={student.name} />}
            onPress={() => selectStudent(student)}
          />
        )}
      />
    </Sheet>
  );
}
