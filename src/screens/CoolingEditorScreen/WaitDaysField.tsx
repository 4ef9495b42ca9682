import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountField } from '@/components/form/CountField';
import { useFormField } from '@/components/form/useFormField';
import { WAIT_DAY_PRESETS, WAIT_DAY_RANGE } from '@/domain/coolingOff';
import { readCount } from '@/domain/formValues';
import type { CalendarDate } from '@/domain/records';
import { validateCount } from '@/domain/validation';
import { useFormatters } from '@/i18n/LocaleProvider';

interface WaitDaysFieldProps {
  name: string;
  label: string;
  getDecideDate(dayCount: number): CalendarDate;
}

/** A number of days to wait, with the date on which that wait ends. */
export function WaitDaysField({ name, label, getDecideDate }: WaitDaysFieldProps): ReactNode {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatters();
  const { value } = useFormField(name);
  const isValid = validateCount(value, locale, WAIT_DAY_RANGE) === null;
  const date = isValid && formatDate(getDecideDate(readCount(value, locale)));
  return (
    <CountField
      name={name}
      label={label}
      unit="day"
      presets={WAIT_DAY_PRESETS}
      hint={date ? t('cooling.decideOn', { date }) : undefined}
    />
  );
}
