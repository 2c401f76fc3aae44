import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { CODE_LENGTH } from '@/constants/limits';

/** An invitation or reset code. It has no length limit, so that a whole link can be pasted. */
export function CodeField(fieldProps: Omit<FormTextFieldProps, 'name'>): ReactNode {
  return (
    <FormTextField
      name="code"
      detail={`${CODE_LENGTH} letters and numbers`}
      icon="key-outline"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="one-time-code"
      style={styles.code}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 2 },
});
