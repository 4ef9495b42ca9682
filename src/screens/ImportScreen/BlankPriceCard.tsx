import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { AmountField } from '@/components/form/AmountField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { FormSheet } from '@/components/sheet/FormSheet';
import { readAmount } from '@/domain/formValues';
import { isZeroAmount, toAmountText } from '@/domain/money';
import type { Amount, CurrencyCode } from '@/domain/records';
import { defineField, validateAmount } from '@/domain/validation';
import { useFormatters } from '@/i18n/LocaleProvider';

import { QuestionCard } from './QuestionCard';

interface BlankPriceCardProps {
  rowCount: number;
  price: Amount | null;
  currency: CurrencyCode;
  isSkipped: boolean;
  /** Null skips the rows. */
  onAnswer(price: Amount | null): void;
}

export function BlankPriceCard({
  rowCount,
  price,
  currency,
  isSkipped,
  onAnswer,
}: BlankPriceCardProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatAmount } = useFormatters();
  const [isEditing, setIsEditing] = useState(false);
  const amountContext = { locale, currency };
  const typedPrice = price === null || isZeroAmount(price) ? null : price;

  function submitPrice(values: { price: string }): void {
    setIsEditing(false);
    onAnswer(readAmount(values.price, amountContext));
  }

  return (
    <>
      <QuestionCard
        title={t('import.question.blankPrice', { count: rowCount })}
        hint={t('import.question.blankPriceHint')}
        answers={[
          {
            label: typedPrice ? formatAmount(typedPrice, currency) : t('import.question.setPrice'),
            isSelected: typedPrice !== null,
            onPress: () => setIsEditing(true),
          },
          {
            label: t('import.question.free'),
            isSelected: price === '0',
            onPress: () => onAnswer('0'),
          },
          {
            label: t('import.question.skip'),
            isSelected: isSkipped,
            onPress: () => onAnswer(null),
          },
        ]}
      />
      {isEditing && (
        <FormSheet
          title={t('import.question.priceTitle')}
          initialValues={{ price: typedPrice ? toAmountText(typedPrice, amountContext) : '' }}
          schema={object({ price: defineField((text) => validateAmount(text, amountContext)) })}
          onSubmit={submitPrice}
          onClose={() => setIsEditing(false)}
        >
          <AmountField name="price" label={t('import.role.price')} currency={currency} />
          <SubmitButton />
        </FormSheet>
      )}
    </>
  );
}
