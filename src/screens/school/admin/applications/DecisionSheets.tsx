import {
  applicationAcceptanceSchema,
  applicationRejectionSchema,
  type ApplicationDecision,
  type ReceivedApplication,
} from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../components/common/Notice';
import { DateTimeField } from '../../../../components/forms/DateTimeField';
import { FormSheet } from '../../../../components/forms/FormSheet';
import { SwitchField } from '../../../../components/forms/SwitchField';
import { TextField } from '../../../../components/forms/TextField';
import { useAppForm } from '../../../../hooks/useAppForm';
import { useWrite } from '../../../../hooks/useWrite';
import { decideApplication } from '../../../../services/applicationsApi';
import { useSchoolToday } from '../../shared/useSchoolToday';
import { EnrolmentSectionField } from '../students/EnrolmentSectionField';

interface DecisionSheetProps {
  application: ReceivedApplication;
  onClose: () => void;
}

function useSendDecision({
  application,
  onClose,
}: DecisionSheetProps): (decision: ApplicationDecision) => Promise<void> {
  const { t } = useTranslation();
  const sendWrite = useWrite();
  return async decision => {
    await sendWrite(
      decideApplication(application, decision),
      t(`students.applications.${decision.status}.done`, { name: application.studentName }),
    );
    onClose();
  };
}

export function AcceptanceSheet({ application, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const { organizationId, programId, programName, studentName, applicantName } = application;
  const form = useAppForm({
    schema: applicationAcceptanceSchema,
    defaultValues: {
      status: 'accepted',
      sectionId: '',
      joinedOn: useSchoolToday(organizationId),
      isNoteMedical: false,
      note: '',
    },
    errorFields: { SECTION_OVER_CAPACITY: 'sectionId' },
    onSubmit: useSendDecision({ application, onClose }),
  });

  return (
    <FormSheet
      form={form}
      title={t('students.applications.accepted.title', { name: studentName })}
      subtitle={programName}
      submitLabel={t('students.applications.accepted.submit')}
      onClose={onClose}
    >
      <EnrolmentSectionField
        form={form}
        name="sectionId"
        organizationId={organizationId}
        programId={programId}
      />
      <DateTimeField
        form={form}
        name="joinedOn"
        mode="date"
        label={t('school.firstDay')}
        hint={t('students.joinedOnHint')}
      />
      {application.note !== '' && (
        <SwitchField
          form={form}
          name="isNoteMedical"
          label={t('students.applications.accepted.keepNote')}
          hint={t('students.applications.quotedNote', { note: application.note })}
        />
      )}
      <TextField form={form} name="note" multiline label={t('students.applications.note')} />
      <Notice message={t('students.applications.accepted.hint', { name: applicantName })} />
    </FormSheet>
  );
}

export function RejectionSheet({ application, onClose }: DecisionSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useAppForm({
    schema: applicationRejectionSchema,
    defaultValues: { status: 'rejected', note: '' },
    onSubmit: useSendDecision({ application, onClose }),
  });

  return (
    <FormSheet
      form={form}
      title={t('students.applications.rejected.title', { name: application.studentName })}
      subtitle={application.programName}
      submitLabel={t('students.applications.rejected.submit')}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="note"
        multiline
        label={t('students.applications.note')}
        hint={t('students.applications.rejected.hint', { name: application.applicantName })}
      />
    </FormSheet>
  );
}
