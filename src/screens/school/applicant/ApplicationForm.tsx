import { applicationSchema, type Application, type PublicProgram } from '@riwaq/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormScreen } from '../../../components/forms/FormScreen';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Grid } from '../../../components/layout/Grid';
import { VerifyEmailNotice } from '../../../components/states/VerifyEmailNotice';
import { useAppForm } from '../../../hooks/useAppForm';
import { useWrite } from '../../../hooks/useWrite';
import { useAppNavigation, useGoBack } from '../../../navigation/useAppNavigation';
import { submitApplication } from '../../../services/applicationsApi';
import { useGetOrganizationQuery } from '../../../services/organizationsApi';
import { generateId } from '../../../utils/generateId';
import { ContactPhoneField } from '../shared/ContactPhoneField';
import { RelationField } from '../shared/RelationField';
import { toNamedOptions } from '../shared/schoolOptions';

interface ApplicationFormProps {
  organizationId: string;
  programs: PublicProgram[];
  defaultProgramId: string | undefined;
  /** The application to correct. Undefined for a new one. */
  application: Application | undefined;
}

export function ApplicationForm({
  organizationId,
  programs,
  defaultProgramId,
  application,
}: ApplicationFormProps): ReactNode {
  const { t } = useTranslation();
  const { replaceWith } = useAppNavigation();
  const goBack = useGoBack();
  const sendWrite = useWrite();
  const [newId] = useState(generateId);
  const form = useAppForm({
    // The server checks the date of birth against the school's own date.
    schema: applicationSchema,
    defaultValues: application ?? {
      programId: defaultProgramId ?? '',
      studentName: '',
      dateOfBirth: '',
      phone: '',
      note: '',
    },
    async onSubmit(input) {
      const key = { organizationId, applicationId: application?.id ?? newId };
      const outcome = await sendWrite(submitApplication(key, input), t('students.apply.sent'));
      if (!application && outcome.status === 'saved') {
        replaceWith({ screen: 'OwnApplications' });
      } else {
        goBack();
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('students.apply.title')}
      subtitle={useGetOrganizationQuery(organizationId).currentData?.name}
      submitLabel={t('students.apply.submit')}
    >
      <VerifyEmailNotice />
      <SelectField
        form={form}
        name="programId"
        appearance="chips"
        label={t('school.program')}
        options={toNamedOptions(programs)}
      />
      <Grid wideColumnCount={2} gap={16}>
        <TextField
          form={form}
          name="studentName"
          label={t('students.apply.childName')}
          autoCapitalize="words"
          autoComplete="off"
        />
        <DateTimeField
          form={form}
          name="dateOfBirth"
          mode="date"
          label={t('students.dateOfBirth')}
        />
        <RelationField form={form} name="relation" label={t('students.apply.relation')} />
        <ContactPhoneField form={form} name="phone" label={t('students.apply.phone')} />
      </Grid>
      <TextField
        form={form}
        name="note"
        multiline
        label={t('students.apply.note')}
        hint={t('students.apply.noteHint')}
      />
    </FormScreen>
  );
}
