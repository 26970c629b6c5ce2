import { getGivenName } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '../../../components/common/ChipGroup';
import { HorizontalScroll } from '../../../components/layout/HorizontalScroll';
import { useSelectedChild } from './useSelectedChild';

/** For a family screen's toolbar. Renders nothing unless there are several children. */
export function ChildSwitcher({ organizationId }: { organizationId: string }): ReactNode {
  const { t } = useTranslation();
  const { students, student, selectStudent } = useSelectedChild(organizationId);
  if (students.length < 2) {
    return null;
  }
  const hasDistinctGivenNames =
    new Set(students.map(({ name }) => getGivenName(name))).size === students.length;
  return (
    <HorizontalScroll>
      <ChipGroup
        accessibilityLabel={t('students.child')}
        options={students.map(({ id, name }) => ({
          value: id,
          label: hasDistinctGivenNames ? getGivenName(name) : name,
        }))}
        value={student?.id}
        onChange={selectStudent}
      />
    </HorizontalScroll>
  );
}
