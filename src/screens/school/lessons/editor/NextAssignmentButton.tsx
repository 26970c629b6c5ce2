import { formatSectionName, getNextDueDate, getNextPassage, type Assignment } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '../../../../components/common/Button';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { useTeachingSchool } from '../../shared/useTeachingSchool';
import { AssignmentSheet } from './AssignmentSheet';

interface NextAssignmentButtonProps extends Pick<ButtonProps, 'variant' | 'isExpanded'> {
  assignment: Assignment;
  onSaved: (nextAssignment: Assignment) => void;
}

/** Opens the form for the next cycle, with the passage continued. */
export function NextAssignmentButton({
  assignment,
  onSaved,
  ...buttonProps
}: NextAssignmentButtonProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, passage } = assignment;
  const school = useTeachingSchool(organizationId).currentData;
  const today = useSchoolToday(organizationId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        {...buttonProps}
        label={t('lessons.setNext')}
        isDisabled={!school}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && school && (
        <AssignmentSheet
          isTargetFixed
          organizationId={organizationId}
          title={t('lessons.setNext')}
          subtitle={formatSectionName(assignment)}
          initialValues={{
            ...assignment,
            id: undefined,
            description: '',
            passage: passage && getNextPassage(passage),
            dueDate: getNextDueDate(assignment, school, today),
          }}
          onSaved={onSaved}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
