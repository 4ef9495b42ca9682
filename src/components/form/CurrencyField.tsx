import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../Chip';
import { CurrencySheet } from '../sheet/CurrencySheet';
import { useFormField } from './useFormField';

/** A chip that opens the currency picker for the Formik field `currency`. */
export function CurrencyField({ isOnGradient }: { isOnGradient?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useFormField('currency');
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Chip
        label={value}
        accessibilityLabel={t('currency.selected', { currency: value })}
        trailingIcon="chevron-down"
        isOnGradient={isOnGradient}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <CurrencySheet value={value} onSelect={setValue} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
