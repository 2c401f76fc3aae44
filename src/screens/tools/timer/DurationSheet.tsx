import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { number, object, type AnyObject, type NumberSchema } from 'yup';

import { FormSheet } from '@/components/common/FormSheet';
import { FormTextField } from '@/components/common/FormTextField';
import { Grid } from '@/components/common/Grid';
import { parseWholeNumber } from '@/domain/validation';

/** A blank field counts as 0. Formik passes it as undefined when it validates, and as "" when it submits. */
function buildFieldSchema(max: number): NumberSchema<number, AnyObject, number, 'd'> {
  const message = `Enter 0 to ${max}`;
  return number()
    .transform((_value, input) => (String(input).trim() === '' ? 0 : (parseWholeNumber(String(input)) ?? NaN)))
    .default(0)
    .defined()
    .typeError(message)
    .max(max, message);
}

const DURATION_SCHEMA = object({
  minutes: buildFieldSchema(99),
  seconds: buildFieldSchema(59).test(
    'is-positive',
    'Set at least 1 second',
    (seconds, { parent }) => seconds > 0 || parent.minutes !== 0,
  ),
});

interface DurationSheetProps {
  durationMs: number;
  onSubmit: (durationMs: number) => void;
  onClose: () => void;
}

export function DurationSheet({ durationMs, onSubmit, onClose }: DurationSheetProps): ReactNode {
  const initialValues = {
    minutes: String(Math.floor(durationMs / millisecondsInMinute)),
    seconds: String((durationMs % millisecondsInMinute) / millisecondsInSecond),
  };

  return (
    <FormSheet
      title="Set the timer"
      subtitle="Up to 99:59"
      submitLabel="Set timer"
      initialValues={initialValues}
      schema={DURATION_SCHEMA}
      onSubmit={({ minutes, seconds }) => onSubmit(minutes * millisecondsInMinute + seconds * millisecondsInSecond)}
      onClose={onClose}
    >
      {({ submitForm }) => {
        const fieldProps = { inputMode: 'numeric', selectTextOnFocus: true, onSubmitEditing: submitForm } as const;
        return (
          <Grid columnCount={2}>
            <FormTextField name="minutes" label="Minutes" autoFocus {...fieldProps} />
            <FormTextField name="seconds" label="Seconds" {...fieldProps} />
          </Grid>
        );
      }}
    </FormSheet>
  );
}
