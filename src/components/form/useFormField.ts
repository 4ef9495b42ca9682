import { useFormikContext, type FormikState } from 'formik';

import type { ValidationIssue } from '@/domain/validation';
import { useIssueMessage } from '@/i18n/useIssueMessage';

type FormValues = Record<string, unknown>;

/** An empty field is not reported until the user tries to submit. */
export function getVisibleIssue(
  form: FormikState<FormValues>,
  name: string,
): ValidationIssue | undefined {
  // The schemas report `ValidationIssue` objects where Formik's types expect strings.
  const issue = form.errors[name] as ValidationIssue | undefined;
  return form.submitCount > 0 || form.values[name] !== '' ? issue : undefined;
}

export interface FormField<Value> {
  value: Value;
  setValue(value: Value): void;
  /** The translated error, when it should be shown. */
  error: string | undefined;
}

export function useFormField<Value = string>(name: string): FormField<Value> {
  const form = useFormikContext<FormValues>();
  const getIssueMessage = useIssueMessage();
  const issue = getVisibleIssue(form, name);
  return {
    value: form.values[name] as Value,
    setValue: (value) => void form.setFieldValue(name, value),
    error: issue && getIssueMessage(issue),
  };
}
