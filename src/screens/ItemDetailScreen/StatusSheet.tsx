import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { SubmitButton } from '@/components/form/SubmitButton';
import { playSuccessHaptic } from '@/components/haptics';
import { Confirmation } from '@/components/sheet/Confirmation';
import { FormSheet } from '@/components/sheet/FormSheet';
import { validateStatusDate } from '@/domain/dateRules';
import { getDateRange } from '@/domain/dates';
import { readAmount } from '@/domain/formValues';
import type { StatusChange } from '@/domain/items';
import { toAmountText } from '@/domain/money';
import { isEndStatus, type Item } from '@/domain/records';
import { defineField, validateAmount } from '@/domain/validation';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectUsageRecords } from '@/store/itemSelectors';
import { changeItemStatus } from '@/store/itemThunks';

import { StatusFields, type StatusFormValues } from './StatusFields';

interface StatusSheetProps {
  item: Item;
  onClose(): void;
}

export function StatusSheet({ item, onClose }: StatusSheetProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatAmount } = useFormatters();
  const today = useToday();
  const dispatch = useAppDispatch();
  const usageRange = getDateRange(useAppSelector((state) => selectUsageRecords(state, item.id)));
  const [unconfirmedChange, setUnconfirmedChange] = useState<StatusChange | null>(null);
  const amountContext = { locale, currency: item.currency };

  const initialValues: StatusFormValues = {
    status: item.status,
    date: item.statusDate ?? item.purchaseDate,
    proceeds: item.saleProceeds === null ? '' : toAmountText(item.saleProceeds, amountContext),
  };
  const schema = object({
    date: defineField<StatusFormValues>((date, { status }) =>
      validateStatusDate(date, status, { item, usageRange, today }),
    ),
    proceeds: defineField<StatusFormValues>((text, { status }) =>
      status === 'sold' ? validateAmount(text, amountContext) : null,
    ),
  });

  function applyChange(change: StatusChange): void {
    dispatch(changeItemStatus(item, change));
    playSuccessHaptic();
    onClose();
  }

  // Async, so that Formik enables Save again when the confirmation is cancelled.
  async function submitChange({ status, date, proceeds }: StatusFormValues): Promise<void> {
    const isUnchanged =
      status === item.status && date === initialValues.date && proceeds === initialValues.proceeds;
    if (isUnchanged) return onClose();
    const change = {
      status,
      date,
      proceeds: status === 'sold' ? readAmount(proceeds, amountContext) : null,
    };
    const clearsProceeds = item.saleProceeds !== null && status !== 'sold';
    const reopensItem = isEndStatus(item.status) && !isEndStatus(status);
    if (clearsProceeds || reopensItem) setUnconfirmedChange(change);
    else applyChange(change);
  }

  return (
    <FormSheet
      title={t('statusSheet.title')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={submitChange}
      onClose={onClose}
    >
      {unconfirmedChange ? (
        <Confirmation
          message={
            item.saleProceeds === null
              ? t('statusSheet.confirmReopen')
              : t('statusSheet.confirmClearProceeds', {
                  amount: formatAmount(item.saleProceeds, item.currency),
                })
          }
          confirmLabel={t('statusSheet.confirm', {
            status: t(`status.${unconfirmedChange.status}`),
          })}
          onConfirm={() => applyChange(unconfirmedChange)}
          onCancel={() => setUnconfirmedChange(null)}
        />
      ) : (
        <>
          <StatusFields item={item} />
          <SubmitButton />
        </>
      )}
    </FormSheet>
  );
}
