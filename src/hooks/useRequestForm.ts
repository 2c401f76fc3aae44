import { useFormik, type FormikContextType, type FormikHelpers } from 'formik';
import { Keyboard } from 'react-native';
import type { Schema } from 'yup';

import { describeError } from '@/api/errorMessages';
import { getErrorCode } from '@/api/errors';
import type { ErrorCode } from '@/domain/types';

interface RequestFormOptions<Values> {
  initialValues: Values;
  schema: Schema<Values>;
  /** The field that each error code is about. Any other failure goes to `FormError`. */
  errorFields?: Partial<Record<ErrorCode, keyof Values & string>>;
  /** Replaces the default wording of an error code. */
  errorMessages?: Partial<Record<ErrorCode, string>>;
  /** Receives the values as `schema` cleans them. */
  onSubmit: (values: Values, helpers: FormikHelpers<Values>) => Promise<void>;
}

/** A Formik form that sends a request. A failure is shown, and the typed values stay. */
export function useRequestForm<Values extends Record<string, string>>({
  initialValues,
  schema,
  errorFields,
  errorMessages,
  onSubmit,
}: RequestFormOptions<Values>): FormikContextType<Values> {
  const form = useFormik({
    initialValues,
    validationSchema: schema,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      Keyboard.dismiss();
      try {
        await onSubmit(schema.cast(values), helpers);
      } catch (error) {
        const code = getErrorCode(error);
        const field = code === 'network_error' ? undefined : errorFields?.[code];
        const message = (code !== 'network_error' && errorMessages?.[code]) || describeError(error);
        if (field) helpers.setFieldError(field, message);
        else helpers.setStatus(message);
      }
    },
  });

  // The keyboard's return key stays active while the submit button is busy.
  return { ...form, submitForm: async () => (form.isSubmitting ? undefined : form.submitForm()) };
}
