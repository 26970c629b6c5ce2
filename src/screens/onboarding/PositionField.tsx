import lookUpTimeZone from '@photostructure/tz-lookup';
import type { Coordinates } from '@riwaq/core';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { FieldLayout } from '../../components/forms/FieldLayout';
import type { FieldProps } from '../../components/forms/fieldProps';
import { PositionPicker } from '../../components/map/PositionPicker';

interface PositionFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Not called while the pin stays in one zone, so a corrected zone survives a small move. */
  onTimeZoneSuggested: (timeZone: string) => void;
}

/** Holds Coordinates, or undefined until a pin is set. */
export function PositionField<Values extends FieldValues>({
  form,
  name,
  label,
  hint,
  onTimeZoneSuggested,
}: PositionFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const position: Coordinates | null = field.value ?? null;

  function changePosition({ latitude, longitude }: Coordinates): void {
    const timeZone = lookUpTimeZone(latitude, longitude);
    if (!position || lookUpTimeZone(position.latitude, position.longitude) !== timeZone) {
      onTimeZoneSuggested(timeZone);
    }
    field.onChange({ latitude, longitude });
  }

  return (
    <FieldLayout label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <PositionPicker value={position} onChange={changePosition} />
    </FieldLayout>
  );
}
