import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormField } from '@/components/form/useFormField';
import { Notice } from '@/components/Notice';
import { calculateOverspend } from '@/domain/allowance';
import { calculateMonthlySpend } from '@/domain/costs';
import { isSameMonth } from '@/domain/dates';
import { parseAmount } from '@/domain/money';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItems } from '@/store/itemSelectors';
import { selectAllowanceAmount } from '@/store/settingsSelectors';

import type { ItemFormContext, ItemFormValues } from './itemForm';

export function CurrencyChangeNotice({ context }: { context: ItemFormContext }): ReactNode {
  const { t } = useTranslation();
  const { value: currency, error } = useFormField('currency');
  if (!context.item || currency === context.item.currency) return null;
  if (error) {
    return <Notice tone="danger" message={t('editor.currencyConflict', { reason: error })} />;
  }
  return <Notice message={t('editor.notConverted', { currency })} />;
}

export function AllowanceNotice({ context }: { context: ItemFormContext }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { item, locale, today } = context;
  const { price, currency, purchaseDate } = useFormikContext<ItemFormValues>().values;
  const items = useAppSelector(selectItems);
  const allowance = useAppSelector((state) => selectAllowanceAmount(state, currency));

  const { amount } = parseAmount(price, { locale, currency });
  if (!allowance || !amount || !isSameMonth(purchaseDate, today)) return null;
  const itemsAfterSave = [
    ...items.filter(({ id }) => id !== item?.id),
    { price: amount, currency, purchaseDate },
  ];
  const overspend = calculateOverspend(
    calculateMonthlySpend(itemsAfterSave, currency, today),
    allowance,
  );
  if (!overspend) return null;

  const values = { amount: formatAmount(overspend, currency), month: formatDate(today, 'month') };
  return <Notice tone="warning" message={t('editor.overAllowance', values)} />;
}
