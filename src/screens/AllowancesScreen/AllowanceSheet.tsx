import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { playSuccessHaptic } from '@/components/haptics';
import { FormSheet } from '@/components/sheet/FormSheet';
import { toAmountText } from '@/domain/money';
import type { CurrencyCode } from '@/domain/records';
import { readEditedAmount } from '@/domain/formValues';
import { defineField, validateAmount } from '@/domain/validation';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectAllowanceAmount } from '@/store/settingsSelectors';
import { removeAllowance, setAllowance } from '@/store/settingsThunks';

interface AllowanceSheetProps {
  currency: CurrencyCode;
  onClose(): void;
}

export function AllowanceSheet({ currency, onClose }: AllowanceSheetProps): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const context = { locale: useFormatters().locale, currency };
  const allowance = useAppSelector((state) => selectAllowanceAmount(state, currency));

  function saveAllowance(values: { amount: string }): void {
    dispatch(
      setAllowance(currency, readEditedAmount(values.amount, context, allowance ?? undefined)),
    );
    playSuccessHaptic();
    onClose();
  }

  function deleteAllowance(): void {
    dispatch(removeAllowance(currency));
    onClose();
  }

  return (
    <FormSheet
      title={t('allowance.title')}
      initialValues={{ amount: allowance === null ? '' : toAmountText(allowance, context) }}
      schema={object({ amount: defineField((text) => validateAmount(text, context)) })}
      onSubmit={saveAllowance}
      onClose={onClose}
    >
      <AmountField
        name="amount"
        label={t('allowance.field', { currency })}
        hint={t('allowance.explanation')}
        currency={currency}
      />
      <SubmitButton />
      {allowance !== null && (
        <Button label={t('allowance.remove')} variant="danger" onPress={deleteAllowance} />
      )}
    </FormSheet>
  );
}
