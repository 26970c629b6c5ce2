import type { AssignmentSummary } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../components/common/IconButton';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useLanguage } from '../../../../hooks/useLanguage';
import { removeAssignment } from '../../../../services/assignmentsApi';
import { formatAssignmentTitle } from '../assignmentTexts';
import { AssignmentSheet } from './AssignmentSheet';

interface EditAssignmentButtonProps {
  assignment: AssignmentSummary;
  onRemoved: () => void;
}

export function EditAssignmentButton({
  assignment,
  onRemoved,
}: EditAssignmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const sendConfirmedWrite = useConfirmedWrite();
  const [isOpen, setIsOpen] = useState(false);
  const name = formatAssignmentTitle(assignment, useLanguage());
  const hasResults = assignment.markedCount > 0;

  function confirmRemoval(): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t(hasResults ? 'lessons.removeMarkedMessage' : 'lessons.removeMessage'),
      confirmLabel: t('lessons.removeConfirm'),
      write: removeAssignment(assignment, name),
      savedMessage: t('school.removed', { name }),
      onSent() {
        setIsOpen(false);
        onRemoved();
      },
    });
  }

  return (
    <>
      <IconButton icon="pencil-outline" label={t('lessons.edit')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AssignmentSheet
          organizationId={assignment.organizationId}
          title={t('lessons.edit')}
          subtitle={hasResults ? t('lessons.form.rescoreHint') : undefined}
          initialValues={assignment}
          isTargetFixed={hasResults}
          secondaryAction={{ label: t('common.remove'), onPress: confirmRemoval }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
