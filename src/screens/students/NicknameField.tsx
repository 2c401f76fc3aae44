import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { FormTextField } from '@/components/common/FormTextField';
import { MAX_NICKNAME_LENGTH } from '@/constants/limits';

/** `isOnlyField` focuses the field, and lets its return key submit the form. */
export function NicknameField({ isOnlyField }: { isOnlyField?: boolean }): ReactNode {
  const { submitForm } = useFormikContext();

  return (
    <FormTextField
      name="nickname"
      label="Nickname"
      icon="happy-outline"
      autoFocus={isOnlyField}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      maxCharacters={MAX_NICKNAME_LENGTH}
      onSubmitEditing={isOnlyField ? submitForm : undefined}
    />
  );
}
