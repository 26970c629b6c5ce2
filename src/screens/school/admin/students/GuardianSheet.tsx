import { guardianSchema, type Guardian, type StudentGuardian } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { EmailField } from '../../../../components/forms/EmailField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useConfirmedWrite } from '../../../../hooks/useConfirmedWrite';
import { useWrite } from '../../../../hooks/useWrite';
import { removeGuardian, saveGuardian } from '../../../../services/studentRecordsApi';
import { generateId } from '../../../../utils/generateId';
import { joinDetails } from '../../../../utils/joinDetails';
import { ContactPhoneField } from '../../shared/ContactPhoneField';
import { RelationField } from '../../shared/RelationField';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { GuardianSuggestions } from './GuardianSuggestions';

interface GuardianSheetProps extends SchoolSheetProps {
  studentId: string;
  guardian?: StudentGuardian;
}

export function GuardianSheet({
  organizationId,
  studentId,
  guardian,
  onClose,
}: GuardianSheetProps): ReactNode {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  const sendConfirmedWrite = useConfirmedWrite();
  const [newId] = useState(generateId);
  const [storedGuardian, setStoredGuardian] = useState<Guardian | undefined>(guardian);
  const key = { organizationId, studentId, guardianId: storedGuardian?.id ?? newId };
  const siblingNames = (storedGuardian?.children ?? [])
    .filter(child => child.id !== studentId)
    .map(child => child.name);

  const form = useAppForm({
    schema: guardianSchema,
    defaultValues: guardian ?? { name: '', relation: 'guardian', phone: '', email: '' },
    async onSubmit(input) {
      await sendWrite(saveGuardian(key, input), t('school.saved', { name: input.name }));
      onClose();
    },
  });
  const typedName = useWatch({ control: form.control, name: 'name' });

  function selectStoredGuardian(selectedGuardian: Guardian): void {
    setStoredGuardian(selectedGuardian);
    for (const fieldName of ['name', 'phone', 'email'] as const) {
      form.setValue(fieldName, selectedGuardian[fieldName]);
    }
  }

  function requestRemoval(name: string): Promise<void> {
    return sendConfirmedWrite({
      title: t('school.removeQuestion', { name }),
      message: t('students.guardians.removeMessage'),
      confirmLabel: t('common.remove'),
      write: removeGuardian(key, name),
      savedMessage: t('school.removed', { name }),
      onSent: onClose,
    });
  }

  return (
    <FormSheet
      form={form}
      title={guardian ? t('students.guardians.edit') : t('students.guardians.add')}
      secondaryAction={
        guardian && { label: t('common.remove'), onPress: () => requestRemoval(guardian.name) }
      }
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        nextFieldName="phone"
        label={t('students.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {!storedGuardian && (
        <GuardianSuggestions
          organizationId={organizationId}
          name={typedName}
          onSelect={selectStoredGuardian}
        />
      )}
      {siblingNames.length > 0 && (
        <Notice
          icon="human-male-child"
          message={t('students.guardians.shared', { names: joinDetails(...siblingNames) })}
        />
      )}
      <RelationField form={form} name="relation" label={t('students.relation')} />
      <ContactPhoneField form={form} name="phone" label={t('students.phone')} />
      <EmailField
        form={form}
        name="email"
        label={t('auth.email')}
        hint={t('students.guardians.emailHint')}
        autoComplete="off"
      />
    </FormSheet>
  );
}
