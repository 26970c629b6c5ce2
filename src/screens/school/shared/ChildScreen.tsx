import type { ReactNode } from 'react';
import { Screen } from '../../../components/layout/Screen';
import type { StudentKey } from '../../../services/studentRecordsApi';
import { ChildSwitcher } from './ChildSwitcher';
import { describeLinkedStudent } from './describeLinkedStudent';
import { SelectedChildView } from './SelectedChildView';
import { useSelectedChild } from './useSelectedChild';

interface ChildScreenProps {
  organizationId: string;
  title: string;
  /** See SelectedChildView. */
  placeholder?: ReactNode;
  /** Scrolls by itself. */
  children: (studentKey: StudentKey) => ReactNode;
}

/** A family page about the selected child, below the child switcher. */
export function ChildScreen({
  organizationId,
  title,
  placeholder,
  children,
}: ChildScreenProps): ReactNode {
  const { student } = useSelectedChild(organizationId);
  return (
    <Screen
      title={title}
      subtitle={student && describeLinkedStudent(student)}
      toolbar={<ChildSwitcher organizationId={organizationId} />}
      isScrollable={false}
    >
      <SelectedChildView organizationId={organizationId} placeholder={placeholder}>
        {({ id }) => children({ organizationId, studentId: id })}
      </SelectedChildView>
    </Screen>
  );
}
