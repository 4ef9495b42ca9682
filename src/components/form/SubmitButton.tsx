import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../Button';
import { getVisibleIssue } from './useFormField';

/** Disabled while an error is shown, and after a submission so that a second tap adds nothing. */
export function SubmitButton({ label, ...buttonProps }: Partial<ButtonProps>): ReactNode {
  const { t } = useTranslation();
  const form = useFormikContext<Record<string, unknown>>();
  const hasVisibleError = Object.keys(form.errors).some((name) => getVisibleIssue(form, name));
  return (
    <Button
      label={label ?? t('common.save')}
      isDisabled={hasVisibleError || form.isSubmitting}
      onPress={() => void form.submitForm()}
      {...buttonProps}
    />
  );
}
