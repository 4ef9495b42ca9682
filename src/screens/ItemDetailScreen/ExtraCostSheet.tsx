import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button } from '@/components/Button';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { TextField } from '@/components/form/TextField';
import { playSuccessHaptic } from '@/components/haptics';
import { FormSheet } from '@/components/sheet/FormSheet';
import { validateDateSincePurchase } from '@/domain/dateRules';
import { readEditedAmount } from '@/domain/formValues';
import { getLatestUsageDate } from '@/domain/items';
import { LIMITS } from '@/domain/limits';
import { toAmountText } from '@/domain/money';
import type { ExtraCost, Item } from '@/domain/records';
import { defineField, toOptionalText, validateAmount, validateText } from '@/domain/validation';
import { useDeleteWithUndo } from '@/hooks/useDeleteWithUndo';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppDispatch } from '@/store/hooks';
import { createRecord, saveEditedRecord } from '@/store/recordThunks';

interface ExtraCostSheetProps {
  item: Item;
  /** The cost to edit. Without it, the sheet adds one. */
  extraCost?: ExtraCost;
  onClose(): void;
}

export function ExtraCostSheet({ item, extraCost, onClose }: ExtraCostSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const dispatch = useAppDispatch();
  const deleteWithUndo = useDeleteWithUndo();
  const amountContext = { locale: useFormatters().locale, currency: item.currency };

  const initialValues = {
    amount: extraCost ? toAmountText(extraCost.amount, amountContext) : '',
    note: extraCost?.note ?? '',
    date: extraCost?.date ?? getLatestUsageDate(item, today),
  };
  const schema = object({
    amount: defineField((text) => validateAmount(text, amountContext)),
    note: defineField((text) => validateText(text, LIMITS.shortNoteLength)),
    date: defineField((date) =>
      date === extraCost?.date ? null : validateDateSincePurchase(date, item, today),
    ),
  });

  function saveExtraCost({ amount, note, date }: typeof initialValues): void {
    const fields = {
      amount: readEditedAmount(amount, amountContext, extraCost?.amount),
      note: toOptionalText(note),
      date,
    };
    if (extraCost) dispatch(saveEditedRecord(extraCost, fields));
    else dispatch(createRecord('extraCost', { itemId: item.id, ...fields }));
    playSuccessHaptic();
    onClose();
  }

  return (
    <FormSheet
      title={extraCost ? t('extraCosts.editTitle') : t('extraCosts.addTitle')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={saveExtraCost}
      onClose={onClose}
    >
      <AmountField name="amount" label={t('extraCosts.amount')} currency={item.currency} />
      <TextField
        name="note"
        label={t('extraCosts.note')}
        placeholder={t('extraCosts.notePlaceholder')}
      />
      <DateField name="date" label={t('extraCosts.date')} />
      <SubmitButton />
      {extraCost && (
        <Button
          label={t('extraCosts.delete')}
          variant="danger"
          onPress={() => {
            deleteWithUndo(extraCost, t('extraCosts.deleted'));
            onClose();
          }}
        />
      )}
    </FormSheet>
  );
}
