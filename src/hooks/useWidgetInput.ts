import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import type { WidgetInput } from '@/formats/widgetSnapshot';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useAppSelector } from '@/store/hooks';
import { selectItems, selectItemSummary } from '@/store/itemSelectors';
import { selectAllowanceAmount } from '@/store/settingsSelectors';

import { useSettings } from './useSettings';
import { useToday } from './useToday';

/** The data that the widgets depend on. Its identity changes only when that data does. */
export function useWidgetInput(): Omit<WidgetInput, 'logUseToken'> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const today = useToday();
  const { defaultCurrency } = useSettings();
  const storedInput = useAppSelector((state) => {
    const { entitlement, widgetItemId, widgetFigure, widgetCurrency } = state.preferences;
    const currency = widgetCurrency ?? defaultCurrency;
    return {
      entitlement,
      items: selectItems(state),
      itemId: widgetItemId,
      itemSummary: widgetItemId ? selectItemSummary(state, widgetItemId, today) : undefined,
      figure: widgetFigure,
      currency,
      allowance: selectAllowanceAmount(state, currency),
    };
  }, shallowEqual);
  return useMemo(
    () => ({ ...storedInput, today, t, formatters }),
    [storedInput, today, t, formatters],
  );
}
