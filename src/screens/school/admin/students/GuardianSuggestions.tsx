import type { Guardian } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../../components/common/Avatar';
import { ListRow } from '../../../../components/common/ListRow';
import { RowGroup } from '../../../../components/common/RowGroup';
import { FieldLayout } from '../../../../components/forms/FieldLayout';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useSearchGuardiansQuery } from '../../../../services/studentRecordsApi';
import { joinDetails } from '../../../../utils/joinDetails';

const MIN_QUERY_LENGTH = 3;

interface GuardianSuggestionsProps {
  organizationId: string;
  name: string;
  onSelect: (guardian: Guardian) => void;
}

/** Guardians whom the school already has, so that siblings share one record. */
export function GuardianSuggestions({
  organizationId,
  name,
  onSelect,
}: GuardianSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const query = useDebouncedValue(name.trim());
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const { data: guardians = [] } = useSearchGuardiansQuery(
    { organizationId, query },
    { skip: !isSearchable },
  );

  if (!isSearchable || guardians.length === 0) {
    return null;
  }
  return (
    <FieldLayout label={t('students.guardians.suggestions')}>
      <RowGroup>
        {guardians.map(guardian => (
          <ListRow
            key={guardian.id}
            leading={<Avatar name={guardian.name} />}
            title={guardian.name}
            subtitle={joinDetails(...guardian.children.map(child => child.name))}
            onPress={() => onSelect(guardian)}
          />
        ))}
      </RowGroup>
    </FieldLayout>
  );
}
