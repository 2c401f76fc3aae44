import { useField } from 'formik';
import type { ReactNode } from 'react';

import { countCharacters } from '@/domain/text';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps extends TextFieldProps {
  name: string;
  /** Shows a character count. Longer text is kept, for the form's schema to explain. */
  maxCharacters?: number;
}

/** A `TextField` bound to the enclosing Formik form. Its error shows from the first submission on. */
export function FormTextField({ name, maxCharacters, error, ...fieldProps }: FormTextFieldProps): ReactNode {
  const [{ value }, meta, { setValue }] = useField<string>(name);

  return (
    <TextField
      detail={maxCharacters ? `${countCharacters(value)}/${maxCharacters}` : undefined}
      {...fieldProps}
      value={value}
      onChangeText={(text) => void setValue(text)}
      error={(meta.touched && meta.error) || error}
    />
  );
}
