import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { SplitRow } from '@/components/SplitRow';
import { listRecentDates } from '@/domain/dailyUsage';
import type { CalendarDate } from '@/domain/records';
import { validatePastDate, type ValidationIssue } from '@/domain/validation';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useIssueMessage } from '@/i18n/useIssueMessage';
import { useRelativeDate } from '@/i18n/useRelativeDate';
import { useNativeComponents } from '@/services/ServicesContext';
import { useTheme } from '@/themes/ThemeContext';

import { DayStrip } from './DayStrip';

interface DaySelectorProps {
  date: CalendarDate;
  onSelect(date: CalendarDate): void;
}

export function DaySelector({ date, onSelect }: DaySelectorProps): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { colors, colorScheme } = useTheme();
  const { DatePicker } = useNativeComponents();
  const today = useToday();
  const formatRelativeDate = useRelativeDate(today);
  const getIssueMessage = useIssueMessage();
  const [issue, setIssue] = useState<ValidationIssue | null>(null);

  function selectDate(nextDate: CalendarDate): void {
    const nextIssue = validatePastDate(nextDate, today);
    setIssue(nextIssue);
    if (!nextIssue) onSelect(nextDate);
  }

  return (
    <>
      <DatePicker
        label={t('usage.date')}
        value={date}
        locale={locale}
        colorScheme={colorScheme}
        accentColor={colors.primary}
        onChange={selectDate}
      >
        {(openPicker) => (
          <SplitRow>
            <AppText variant="title" color="headline" role="heading">
              {formatRelativeDate(date)}
            </AppText>
            <Chip
              label={t('logSeveral.earlier')}
              accessibilityLabel={t('logSeveral.pickDate')}
              icon="calendar-blank-outline"
              isOnGradient
              isSelected={!listRecentDates(today).includes(date)}
              onPress={openPicker}
            />
          </SplitRow>
        )}
      </DatePicker>
      {issue && <Notice tone="danger" message={getIssueMessage(issue)} />}
      <DayStrip selectedDate={date} onSelect={selectDate} />
    </>
  );
}
