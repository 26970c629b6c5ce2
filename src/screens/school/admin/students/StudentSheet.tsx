import { rejectFutureBirthDate, studentSchema, type StudentProfile } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { TextField } from '../../../../components/forms/TextField';
import { Grid } from '../../../../components/layout/Grid';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import { saveStudent } from '../../../../services/studentRecordsApi';
import { generateId } from '../../../../utils/generateId';
import { ContactPhoneField } from '../../shared/ContactPhoneField';
import type { SchoolSheetProps } from '../../shared/schoolSheetProps';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { EnrolmentSectionField } from './EnrolmentSectionField';

interface StudentSheetProps extends SchoolSheetProps {
  /** Undefined to add a student. */
  student?: StudentProfile;
  defaultSectionId?: string;
}

export function StudentSheet({
  organizationId,
  student,
  defaultSectionId = '',
  onClose,
}: StudentSheetProps): ReactNode {
  const { t } = useTranslation();
  const { navigateTo } = useAppNavigation();
  const sendWrite = useWrite();
  const today = useSchoolToday(organizationId);
  const [newId] = useState(generateId);
  const form = useAppForm({
    schema: rejectFutureBirthDate(studentSchema, today),
    defaultValues: {
      name: student?.name ?? '',
      dateOfBirth: student?.dateOfBirth ?? null,
      emergencyPhone: student?.emergencyPhone ?? '',
      medicalNote: student?.medicalNote ?? '',
      sectionId: student?.sectionId ?? defaultSectionId,
      joinedOn: student?.enrolments[0]?.joinedOn ?? today,
    },
    errorFields: { SECTION_OVER_CAPACITY: 'sectionId' },
    async onSubmit(input) {
      const params = { organizationId, studentId: student?.id ?? newId };
      const outcome = await sendWrite(
        saveStudent(params, input),
        t('school.saved', { name: input.name }),
      );
      onClose();
      if (!student && outcome.status === 'saved') {
        navigateTo({ screen: 'Student', params });
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={student ? t('students.edit') : t('students.add')}
      subtitle={student ? undefined : t('students.addHint')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="name"
        label={t('students.fullName')}
        autoCapitalize="words"
        autoComplete="off"
      />
      {!student && (
        <EnrolmentSectionField form={form} name="sectionId" organizationId={organizationId} />
      )}
      <Grid wideColumnCount={2} gap={16}>
        <DateTimeField
          form={form}
          name="dateOfBirth"
          mode="date"
          isClearable
          label={t('students.dateOfBirth')}
        />
        <DateTimeField form={form} name="joinedOn" mode="date" label={t('students.joinedOn')} />
      </Grid>
      <ContactPhoneField form={form} name="emergencyPhone" label={t('students.emergencyPhone')} />
      <TextField
        form={form}
        name="medicalNote"
        multiline
        label={t('students.medicalNote')}
        hint={t('students.medicalNoteHint')}
      />
    </FormSheet>
  );
}
