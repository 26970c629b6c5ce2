import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldLayout } from '../../../components/forms/FieldLayout';
import type { FieldProps } from '../../../components/forms/fieldProps';
import { InputFrame } from '../../../components/forms/InputFrame';
import { PickerButton } from '../../../components/forms/PickerButton';
import { StudentPickerSheet, type StudentPickerSheetProps } from './StudentPickerSheet';

interface StudentFieldProps<Values extends FieldValues>
  extends FieldProps<Values>, Pick<StudentPickerSheetProps, 'organizationId' | 'filter'> {
  /** The name of the student in the form's default value. */
  defaultStudentName?: string;
}

/** Holds a student's id. */
export function StudentField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  defaultStudentName,
  ...pickerProps
}: StudentFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const [studentName, setStudentName] = useState(defaultStudentName);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <FieldLayout label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <InputFrame hasError={fieldState.invalid}>
        <PickerButton
          accessibilityLabel={label}
          valueText={field.value ? studentName : undefined}
          onPress={() => setIsOpen(true)}
        />
      </InputFrame>
      {isOpen && (
        <StudentPickerSheet
          {...pickerProps}
          onSelect={student => {
            setStudentName(student.name);
            field.onChange(student.id);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  );
}
