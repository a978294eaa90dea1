import { useFormik, yupToFormErrors, type FormikContextType, type FormikValues } from 'formik';
import { useState } from 'react';
import type { Schema } from 'yup';
import { describeError } from '../api/errorMessages';
import { hasErrorCode, RequestError } from '../api/errors';
import { useFeedback } from '../context/feedback';

/** `status` holds the message of a failed submit, unless a field shows it. */
export type Form<Values> = FormikContextType<Values>;

interface FormOptions<Values, Parsed> {
  initialValues: Values;
  /** Validates the typed values and converts them to the API's form. */
  schema: Schema<Parsed>;
  /** `changes` has only the fields that the user changed. A rejection shows in the form. */
  onSubmit(values: Parsed, changes: Partial<Parsed>): Promise<unknown>;
}

export function getChangedFields<Parsed extends object>(
  initial: Parsed,
  current: Parsed,
): Partial<Parsed> {
  const changes: Partial<Parsed> = {};
  for (const field in current) {
    if (JSON.stringify(current[field]) !== JSON.stringify(initial[field])) {
      changes[field] = current[field];
    }
  }
  return changes;
}

export function useForm<Values extends FormikValues, Parsed extends object>(
  options: FormOptions<Values, Parsed>,
): Form<Values> {
  const { schema, onSubmit } = options;
  // Fixed at mount: a refetch must not turn another member's edit into this form's change.
  const [initialValues] = useState(options.initialValues);

  const form: Form<Values> = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: values =>
      schema.validate(values, { abortEarly: false }).then(() => ({}), yupToFormErrors),
    async onSubmit(values, { setStatus, setFieldError }) {
      setStatus(undefined);
      const parsed = schema.cast(values, { stripUnknown: true });
      const parsedInitial = schema.cast(form.initialValues, { stripUnknown: true, assert: false });
      try {
        await onSubmit(parsed, getChangedFields(parsedInitial, parsed));
      } catch (error) {
        const message = describeError(error);
        const fieldErrors = error instanceof RequestError ? error.failure.fieldErrors : [];
        const fieldMessage = hasErrorCode(error, 'invalid_input') ? 'Check this value.' : message;
        fieldErrors.forEach(({ field }) => setFieldError(field, fieldMessage));
        const isShownByField =
          fieldMessage === message && fieldErrors.some(({ field }) => field in values);
        setStatus(isShownByField ? undefined : message);
      }
    },
  });
  return form;
}

/** Returns a function that resolves with true when unsaved input may be dropped. */
export function useDiscardConfirmation(): () => Promise<boolean> {
  const { askConfirmation } = useFeedback();
  return () =>
    askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
}
