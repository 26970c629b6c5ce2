import {
  FAMILY_ROLES,
  INVITATION_LIFETIME_DAYS,
  studentInvitationSchema,
  type FamilyRole,
  type Invitation,
  type RosterStudent,
  type StudentInvitationInput,
  type StudentProfile,
} from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { RowGroup } from '../../../../components/common/RowGroup';
import { SegmentedControl } from '../../../../components/common/SegmentedControl';
import { SwitchRow } from '../../../../components/common/SwitchRow';
import { EmailField } from '../../../../components/forms/EmailField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { MultiChoiceField } from '../../../../components/forms/MultiChoiceField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useCreateStudentInvitationMutation } from '../../../../services/studentAccountsApi';
import { generateId } from '../../../../utils/generateId';
import { toNamedOptions } from '../../shared/schoolOptions';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';

interface StudentInvitationSheetProps extends SchoolSheetProps {
  student: StudentProfile;
  onCreated: (invitation: Invitation) => void;
}

/** The student and every other child of their guardians, each once. */
function listFamilyChildren(student: StudentProfile): RosterStudent[] {
  const children = [student, ...student.guardians.flatMap(guardian => guardian.children)];
  return [...new Map(children.map(child => [child.id, child])).values()];
}

export function StudentInvitationSheet({
  organizationId,
  student,
  onCreated,
  onClose,
}: StudentInvitationSheetProps): ReactNode {
  const { t } = useTranslation();
  const [createInvitation] = useCreateStudentInvitationMutation();
  const [invitationId] = useState(generateId);
  const children = listFamilyChildren(student);
  const form = useAppForm({
    schema: studentInvitationSchema,
    defaultValues: getDefaultValues('parent'),
    onSubmit: async input =>
      onCreated(await createInvitation({ ...input, organizationId, invitationId }).unwrap()),
  });
  const [role, email] = useWatch({ control: form.control, name: ['role', 'email'] });
  const method = email === null ? 'code' : 'email';

  function getDefaultValues(invitedRole: FamilyRole): StudentInvitationInput {
    const guardianEmail = student.guardians.find(guardian => guardian.email)?.email ?? '';
    return {
      role: invitedRole,
      email: invitedRole === 'parent' ? guardianEmail : '',
      studentIds: [student.id],
    };
  }

  return (
    <FormSheet
      form={form}
      title={t('students.accounts.inviteTitle')}
      subtitle={student.name}
      submitLabel={t(`team.invite.methods.${method}.submit`)}
      onClose={onClose}
    >
      <SegmentedControl
        accessibilityLabel={t('team.columns.role')}
        options={FAMILY_ROLES.map(value => ({ value, label: t(`common.roles.${value}`) }))}
        value={role}
        onChange={nextRole => form.reset(getDefaultValues(nextRole))}
      />
      {role === 'parent' && children.length > 1 && (
        <MultiChoiceField
          form={form}
          name="studentIds"
          label={t('students.accounts.children')}
          options={toNamedOptions(children)}
        />
      )}
      {method === 'email' && (
        <EmailField form={form} name="email" label={t('auth.email')} autoComplete="off" />
      )}
      <RowGroup>
        <SwitchRow
          title={t('students.accounts.useCode')}
          subtitle={t('students.accounts.useCodeHint')}
          value={method === 'code'}
          onChange={usesCode =>
            form.setValue('email', usesCode ? null : getDefaultValues(role).email)
          }
        />
      </RowGroup>
      <Notice
        message={t(`team.invite.methods.${method}.hint`, { days: INVITATION_LIFETIME_DAYS })}
      />
    </FormSheet>
  );
}
