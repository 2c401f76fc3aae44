import { usePreventRemove } from '@react-navigation/native';
import { Formik, useFormikContext, type FormikProps, type FormikValues } from 'formik';
import { useRef, useState, type ReactNode } from 'react';
import type { Schema } from 'yup';

import { useUnloadWarning } from '@/hooks/useUnloadWarning';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { DiscardDialog } from './DiscardDialog';
import { Sheet } from './Sheet';

interface FormSheetProps<Values, Output> {
  title: string;
  subtitle?: string;
  initialValues: Values;
  schema: Schema<Output>;
  submitLabel?: string;
  /** A button before the submit button, such as Archive. */
  secondaryAction?: ReactNode;
  /** Receives the values as `schema` casts them. `onClose` is called after it. */
  onSubmit: (output: Output) => void;
  onClose: () => void;
  children: ReactNode | ((form: FormikProps<Values>) => ReactNode);
}

/** A browser's Back and Reload act on the screen under the sheet, which would take the form with it. */
function NavigationGuard({ onBlocked }: { onBlocked: () => void }): null {
  const { dirty } = useFormikContext();
  useUnloadWarning(dirty);
  usePreventRemove(dirty, onBlocked);
  return null;
}

/** A Formik form in a `Sheet`, which asks before it discards changes. */
export function FormSheet<Values extends FormikValues, Output>({
  title,
  subtitle,
  initialValues,
  schema,
  submitLabel = 'Save',
  secondaryAction,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const formRef = useRef<FormikProps<Values>>(null);

  const submitValues = (values: Values): void => {
    onSubmit(schema.cast(values));
    onClose();
  };

  // Reads a ref, because the sheet library's swipe gesture keeps the callback of the first render.
  const canClose = (): boolean => {
    const isDirty = formRef.current?.dirty ?? false;
    setIsConfirmingDiscard(isDirty);
    return !isDirty;
  };

  return (
    <Formik innerRef={formRef} initialValues={initialValues} validationSchema={schema} onSubmit={submitValues}>
      {(form) => (
        <Sheet
          title={title}
          subtitle={subtitle}
          canClose={canClose}
          onClose={onClose}
          footer={
            <ButtonRow>
              {secondaryAction}
              <Button grow label={submitLabel} loading={form.isSubmitting} onPress={form.submitForm} />
            </ButtonRow>
          }
        >
          {typeof children === 'function' ? children(form) : children}
          <NavigationGuard onBlocked={() => setIsConfirmingDiscard(true)} />
          {isConfirmingDiscard && <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />}
        </Sheet>
      )}
    </Formik>
  );
}
