import type { ReactNode } from 'react';

import { getCurrencyAffix } from '@/domain/numberFormats';
import type { CurrencyCode } from '@/domain/records';
import { useFormatters } from '@/i18n/LocaleProvider';

import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from './TextField';

export function AmountField({
  currency,
  ...fieldProps
}: TextFieldProps & { currency: CurrencyCode }): ReactNode {
  const { locale } = useFormatters();
  const affix = getCurrencyAffix(locale, currency);
  const symbol = (
    <AppText aria-hidden variant="input" color="onSurfaceMuted" style={{ flexShrink: 0 }}>
      {affix.text}
    </AppText>
  );
  return (
    <TextField
      inputMode="decimal"
      leading={affix.position === 'prefix' && symbol}
      trailing={affix.position === 'suffix' && symbol}
      {...fieldProps}
    />
  );
}
