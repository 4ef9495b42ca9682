import { useTranslation } from 'react-i18next';

import type { ValidationIssue } from '@/domain/validation';

import { useFormatters } from './LocaleProvider';

/** Returns a function that translates a `ValidationIssue`. */
export function useIssueMessage(): (issue: ValidationIssue) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return ({ code, date, ...values }) =>
    t(`validation.${code}`, { ...values, date: date && formatDate(date) });
}
