import { delegationSchema, type Delegation, type Teacher } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { Grid } from '../../../components/layout/Grid';
import { useAppForm } from '../../../hooks/useAppForm';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { toNamedOptions } from '../shared/schoolOptions';
import { useSchoolToday } from '../shared/useSchoolToday';
import { useScheduleRecordEditor } from './useScheduleRecordEditor';

interface DelegationSheetProps extends OrganizationParams {
  teachers: Teacher[];
  delegation: Delegation | undefined;
  onClose: () => void;
}

export function DelegationSheet({
  organizationId,
  teachers,
  delegation,
  onClose,
}: DelegationSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useSchoolToday(organizationId);
  const { saveRecord, sheetProps } = useScheduleRecordEditor(
    'delegation',
    organizationId,
    delegation?.id,
    onClose,
  );
  const form = useAppForm({
    schema: delegationSchema,
    defaultValues: delegation ?? {
      absentTeacherId: '',
      substituteId: '',
      startDate: today,
      endDate: today,
      note: '',
    },
    onSubmit: saveRecord,
  });
  const options = toNamedOptions(teachers);

  return (
    <FormSheet {...sheetProps} form={form}>
      <SelectField
        form={form}
        name="absentTeacherId"
        label={t('schedule.delegation.absentTeacher')}
        options={options}
      />
      <SelectField
        form={form}
        name="substituteId"
        label={t('schedule.delegation.substitute')}
        hint={t(
          teachers.length > 1 ? 'schedule.delegation.substituteHint' : 'school.inviteTeachersHint',
        )}
        options={options}
      />
      <Grid wideColumnCount={2}>
        <DateTimeField form={form} name="startDate" mode="date" label={t('school.firstDay')} />
        <DateTimeField form={form} name="endDate" mode="date" label={t('school.lastDay')} />
      </Grid>
      <TextField
        form={form}
        name="note"
        multiline
        label={t('schedule.delegation.note')}
        hint={t('schedule.delegation.noteHint')}
      />
    </FormSheet>
  );
}
