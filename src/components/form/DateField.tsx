import type { ReactNode } from 'react';

import { DateInput } from './DateInput';
import { Field } from './Field';
import { useFormField } from './useFormField';

export function DateField({ name, label }: { name: string; label: string }): ReactNode {
  const { value, setValue, error } = useFormField(name);
  return (
    <Field label={label} error={error}>
      <DateInput label={label} value={value} onChange={setValue} isInvalid={!!error} />
    </Field>
  );
}
