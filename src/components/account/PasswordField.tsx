import { useState, type ReactNode } from 'react';

import { FormTextField, type FormTextFieldProps } from '@/components/common/FormTextField';
import { IconButton } from '@/components/common/IconButton';
import { MIN_PASSWORD_LENGTH } from '@/constants/limits';

interface PasswordFieldProps extends Partial<FormTextFieldProps> {
  /** States the minimum length, and lets a password manager suggest a password. */
  isNew?: boolean;
}

export function PasswordField({ isNew, label = 'Password', ...fieldProps }: PasswordFieldProps): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <FormTextField
      name="password"
      label={label}
      detail={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${isRevealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
