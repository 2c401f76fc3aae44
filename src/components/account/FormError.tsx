import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';

import { Banner } from '@/components/common/Banner';

/** The failure of a `useRequestForm` request that concerns no single field, such as a lost connection. */
export function FormError(): ReactNode {
  const { status } = useFormikContext();
  return typeof status === 'string' && <Banner tone="error" icon="alert-circle-outline" title={status} />;
}
