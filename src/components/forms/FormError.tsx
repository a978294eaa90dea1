import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Notice } from '../ui/Notice';

/** Why the last submit failed. */
export function FormError(): ReactElement | null {
  const { status, submitCount, errors } = useFormikContext<object>();
  if (status) {
    return <Notice title={status} />;
  }
  const hasInvalidFields = submitCount > 0 && Object.keys(errors).length > 0;
  return hasInvalidFields ? <Notice title="Check the marked fields." /> : null;
}
