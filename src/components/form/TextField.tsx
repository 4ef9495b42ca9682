import type { ReactNode } from 'react';

import { Field } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { useFormField } from './useFormField';

export interface TextFieldProps extends InputBoxProps {
  /** The Formik field. */
  name: string;
  hint?: string;
}

export function TextField({ name, label, hint, ...inputProps }: TextFieldProps): ReactNode {
  const { value, setValue, error } = useFormField(name);
  return (
    <Field label={label} error={error} hint={hint}>
      <InputBox
        label={label}
        value={value}
        onChangeText={setValue}
        isInvalid={!!error}
        {...inputProps}
      />
    </Field>
  );
}
