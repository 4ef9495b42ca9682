import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { addDays, toCalendarDate, toLocalInstant } from '@/domain/dates';
import type { CalendarDate } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';

// Bounds how late a change of the device's clock or time zone is noticed.
const MAX_CHECK_INTERVAL_MS = 60_000;

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactNode {
  const { clock } = useServices();
  const [today, setToday] = useState(() => toCalendarDate(clock.now()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshToday(): void {
      const now = clock.now();
      const date = toCalendarDate(now);
      const msUntilMidnight = toLocalInstant(addDays(date, 1)).getTime() - now.getTime();
      setToday(date);
      clearTimeout(timer);
      timer = setTimeout(refreshToday, Math.min(msUntilMidnight, MAX_CHECK_INTERVAL_MS));
    }
    refreshToday();
    const subscription = AppState.addEventListener('change', refreshToday);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The device's date. It changes at midnight and when the app resumes on a later day. */
export function useToday(): CalendarDate {
  const today = useContext(TodayContext);
  if (!today) throw new Error('useToday requires a TodayProvider');
  return today;
}
