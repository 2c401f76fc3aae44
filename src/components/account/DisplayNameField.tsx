import type { ReactNode } from 'react';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';

export function DisplayNameField(fieldProps: Partial<FormTextFieldProps>): ReactNode {
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      detail="Shown to co-teachers"
      icon="person-outline"
      placeholder="Ms Hartley"
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
      {...fieldProps}
    />
  );
}
