import {
  formatWeekday,
  scheduleSlotSchema,
  type ScheduleSlotInput,
  type SchoolStructure,
} from '@riwaq/core';
import { useEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FieldGrid } from '../../../components/forms/FieldGrid';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SelectField } from '../../../components/forms/SelectField';
import { useAppForm } from '../../../hooks/useAppForm';
import { useLanguage } from '../../../hooks/useLanguage';
import type { OrganizationParams } from '../../../navigation/routeTypes';
import { toNamedOptions, toSectionOptions } from '../shared/schoolOptions';
import { TeacherField } from '../shared/TeacherField';
import { getDefaultEndTime, type SlotDraft } from './slotDraft';
import { useScheduleRecordEditor } from './useScheduleRecordEditor';

interface SlotSheetProps extends OrganizationParams {
  school: SchoolStructure;
  draft: SlotDraft;
  onSaved: (slot: ScheduleSlotInput) => void;
  onClose: () => void;
}

export function SlotSheet({
  organizationId,
  school,
  draft,
  onSaved,
  onClose,
}: SlotSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { saveRecord, sheetProps } = useScheduleRecordEditor(
    'slot',
    organizationId,
    draft.id,
    onClose,
  );
  const form = useAppForm({
    schema: scheduleSlotSchema,
    defaultValues: draft,
    async onSubmit(slot) {
      await saveRecord(slot);
      onSaved(slot);
    },
  });
  const { control, subscribe, setValue } = form;
  const [sectionId, subjectId, teacherId] = useWatch({
    control,
    name: ['sectionId', 'subjectId', 'teacherId'],
  });

  const section = school.sections.find(({ id }) => id === sectionId);
  const subjects = school.subjects.filter(({ classId }) => classId === section?.classId);
  const subject = subjects.find(({ id }) => id === subjectId);
  const isOtherTeacher =
    subject !== undefined && teacherId !== null && teacherId !== subject.teacherId;
  const weekdays = [...new Set([...school.teachingWeekdays, draft.weekday])].sort();

  // A section clears the subject, a subject proposes its teacher, and a start proposes an end.
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ name, type, values }) {
          if (type === 'change' && name === 'sectionId') {
            setValue('subjectId', '');
          }
          if (type === 'change' && name === 'subjectId') {
            const chosenSubject = school.subjects.find(({ id }) => id === values.subjectId);
            setValue('teacherId', chosenSubject?.teacherId ?? values.teacherId);
          }
          const hasValidEnd = values.endTime > values.startTime;
          if (type === 'change' && name === 'startTime' && values.startTime && !hasValidEnd) {
            setValue('endTime', getDefaultEndTime(values.startTime), { shouldValidate: true });
          }
        },
      }),
    [subscribe, setValue, school.subjects],
  );

  return (
    <FormSheet {...sheetProps} form={form} subtitle={t('schedule.slot.repeatsWeekly')}>
      <SelectField
        form={form}
        name="sectionId"
        label={t('school.section')}
        options={toSectionOptions(school.sections)}
      />
      <SelectField
        form={form}
        name="subjectId"
        label={t('school.subject')}
        hint={section && subjects.length === 0 ? t('schedule.slot.noSubjectsHint') : undefined}
        options={toNamedOptions(subjects)}
      />
      <TeacherField
        form={form}
        name="teacherId"
        label={t('school.teacher')}
        hint={isOtherTeacher ? t('schedule.slot.otherTeacherHint') : undefined}
        teachers={school.teachers}
      />
      <SelectField
        form={form}
        name="weekday"
        appearance="chips"
        label={t('schedule.day')}
        options={weekdays.map(value => ({
          value,
          label: formatWeekday(value, 'weekdayShort', language),
        }))}
      />
      <FieldGrid>
        <DateTimeField form={form} name="startTime" mode="time" label={t('schedule.slot.starts')} />
        <DateTimeField form={form} name="endTime" mode="time" label={t('schedule.slot.ends')} />
      </FieldGrid>
    </FormSheet>
  );
}
