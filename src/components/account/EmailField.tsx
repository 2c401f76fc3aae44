import type { ReactNode } from 'react';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';

export function EmailField(fieldProps: Partial<FormTextFieldProps>): ReactNode {
  return (
    <FormTextField
      name="email"
      label="Email"
      icon="mail-outline"
      placeholder="name@school.org"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      // Password managers pair a password with the field that is marked as the username.
      autoComplete="username"
      {...fieldProps}
    />
  );
}
