import type { LinkedStudent } from '@riwaq/core';
import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/states/EmptyState';
import { LoadingPlaceholder } from '../../../components/states/LoadingPlaceholder';
import { QueryView } from '../../../components/states/QueryView';
import { useSelectedChild } from './useSelectedChild';

interface SelectedChildViewProps {
  organizationId: string;
  /** Shown while the list of children loads. */
  placeholder?: ReactNode;
  children: (student: LinkedStudent) => ReactNode;
}

/** Remounts its content for each child, so one child's state never shows under another. */
export function SelectedChildView({
  organizationId,
  placeholder = <LoadingPlaceholder shape="cards" wideColumnCount={2} />,
  children,
}: SelectedChildViewProps): ReactNode {
  const { t } = useTranslation();
  const { query, student } = useSelectedChild(organizationId);
  return (
    <QueryView query={query} placeholder={placeholder}>
      {() =>
        student ? (
          <Fragment key={student.id}>{children(student)}</Fragment>
        ) : (
          <EmptyState
            icon="account-child-outline"
            title={t('students.notLinked.title')}
            message={t('students.notLinked.message')}
          />
        )
      }
    </QueryView>
  );
}
