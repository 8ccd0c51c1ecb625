import type { Control, ControllerRenderProps, FieldPath, FieldValues } from 'react-hook-form';
import { useController } from 'react-hook-form';

import { hintText } from '@/services/failure';

import { useTypedText } from '../useTypedText';

export interface FieldProps<Typed extends FieldValues, Parsed> {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPath<Typed>;
  label: string;
  hint?: string;
}

/** A form's field, with what is wrong with it in the member's language. */
export function useField<Typed extends FieldValues, Parsed>(
  control: Control<Typed, unknown, Parsed>,
  name: FieldPath<Typed>
): ControllerRenderProps<Typed> & { error?: string } {
  const { field, fieldState } = useController({ control, name });
  useTypedText(fieldState.isDirty && typeof field.value === 'string' && field.value !== '');
  return { ...field, error: fieldState.error && hintText(fieldState.error.message) };
}
