import { useTranslation } from 'react-i18next';

import { addDays, isSameYear } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';

import type { DateStyle } from './formatters';
import { useFormatters } from './LocaleProvider';

/** Returns a formatter that gives "Today", "Yesterday", `style` within this year, or the full date. */
export function useRelativeDate(
  today: CalendarDate,
  style: DateStyle = 'weekdayMonthDay',
): (date: CalendarDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (date) => {
    if (date === today) return t('common.today');
    if (date === addDays(today, -1)) return t('common.yesterday');
    return formatDate(date, isSameYear(date, today) ? style : 'full');
  };
}
