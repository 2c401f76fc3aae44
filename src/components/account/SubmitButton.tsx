import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/common/Button';

import { FormError } from './FormError';

/** Submits the enclosing form. A failure appears directly above it, so that it is never scrolled out of sight. */
export function SubmitButton(buttonProps: ButtonProps): ReactNode {
  const { isSubmitting, submitForm } = useFormikContext();

  return (
    <>
      <FormError />
      <Button {...buttonProps} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}
