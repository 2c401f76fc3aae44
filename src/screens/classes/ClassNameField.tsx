import type { ReactNode } from 'react';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { MAX_NAME_LENGTH } from '@/constants/limits';

export function ClassNameField(props: Pick<FormTextFieldProps, 'error' | 'onSubmitEditing'>): ReactNode {
  return (
    <FormTextField
      autoFocus
      name="name"
      label="Class name"
      icon="school-outline"
      placeholder="Such as 4B or Oak Class"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
      maxCharacters={MAX_NAME_LENGTH}
      {...props}
    />
  );
}
