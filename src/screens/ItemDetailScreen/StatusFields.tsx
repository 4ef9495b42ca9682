import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { AmountField } from '@/components/form/AmountField';
import { DateField } from '@/components/form/DateField';
import { SummaryCard } from '@/components/SummaryCard';
import { useUnitCostTexts } from '@/components/useUnitCostTexts';
import { calculateItemCosts } from '@/domain/costs';
import { getLaterDate } from '@/domain/dates';
import { getStatusFields } from '@/domain/items';
import { parseAmount } from '@/domain/money';
import {
  isEndStatus,
  ITEM_STATUSES,
  type CalendarDate,
  type Item,
  type ItemStatus,
} from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectExtraCosts, selectUsageRecords } from '@/store/itemSelectors';

export interface StatusFormValues {
  status: ItemStatus;
  date: CalendarDate;
  proceeds: string;
}

function FinalCostPreview({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const { locale, formatAmount } = useFormatters();
  const getUnitCostTexts = useUnitCostTexts();
  const today = useToday();
  const { values } = useFormikContext<StatusFormValues>();
  const usageRecords = useAppSelector((state) => selectUsageRecords(state, item.id));
  const extraCosts = useAppSelector((state) => selectExtraCosts(state, item.id));

  const proceeds = parseAmount(values.proceeds, { locale, currency: item.currency }).amount ?? null;
  const endedItem = { ...item, ...getStatusFields({ ...values, proceeds }) };
  const costs = calculateItemCosts({ item: endedItem, usageRecords, extraCosts, today });
  const { costText } = getUnitCostTexts({ item, costs });
  return (
    <SummaryCard
      statistics={[
        { label: t('common.netCost'), value: formatAmount(costs.netCost, item.currency) },
        {
          label: t(`statusSheet.finalCost.${item.trackingMode}`),
          value: costText ?? t('units.noUses'),
        },
      ]}
    />
  );
}

export function StatusFields({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { values, initialValues, setValues } = useFormikContext<StatusFormValues>();

  // Until the user picks a date, the current status keeps its own and a new one starts today.
  function getDefaultDate(status: ItemStatus): CalendarDate {
    return status === initialValues.status
      ? initialValues.date
      : getLaterDate(today, item.purchaseDate);
  }

  function selectStatus(status: ItemStatus): void {
    const isDatePicked = values.date !== getDefaultDate(values.status);
    void setValues({
      ...values,
      status,
      date: isDatePicked ? values.date : getDefaultDate(status),
    });
  }

  return (
    <>
      <ChipRow>
        {ITEM_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`status.${status}`)}
            role="radio"
            isSelected={status === values.status}
            onPress={() => selectStatus(status)}
          />
        ))}
      </ChipRow>
      <DateField name="date" label={t(`statusSheet.date.${values.status}`)} />
      {values.status === 'sold' && (
        <AmountField name="proceeds" label={t('statusSheet.proceeds')} currency={item.currency} />
      )}
      {isEndStatus(values.status) && <FinalCostPreview item={item} />}
    </>
  );
}
