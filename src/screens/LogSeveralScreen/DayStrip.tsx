import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { listRecentDates } from '@/domain/dailyUsage';
import type { CalendarDate } from '@/domain/records';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useRelativeDate } from '@/i18n/useRelativeDate';
import { useAppSelector } from '@/store/hooks';
import { selectUsedDates } from '@/store/usageSelectors';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

interface DayStripProps {
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
}

/** The last seven days. Where they do not fit, it scrolls, and opens on today. */
export function DayStrip({ selectedDate, onSelect }: DayStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const { hasLargeText } = useLayout();
  const styles = useStyles();
  const scrollView = useRef<ScrollView>(null);
  const today = useToday();
  const formatRelativeDate = useRelativeDate(today);
  const dates = listRecentDates(today);
  const usedDates = useAppSelector((state) => selectUsedDates(state, dates[0] ?? today, today));

  function renderDay(date: CalendarDate): ReactNode {
    const isSelected = date === selectedDate;
    const isUsed = usedDates.has(date);
    return (
      <Touchable
        key={date}
        label={[formatRelativeDate(date), isUsed && t('logSeveral.hasUses')]
          .filter(Boolean)
          .join(', ')}
        role="radio"
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        style={[styles.day, hasLargeText && styles.wideDay, isSelected && styles.selectedDay]}
      >
        <AppText variant="badge" color={isSelected ? 'onPrimary' : 'onGradient'}>
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText variant="strong" color={isSelected ? 'onPrimary' : 'onSurface'}>
          {formatNumber(Number(date.slice(8)))}
        </AppText>
        <View style={[styles.dot, isUsed && (isSelected ? styles.selectedDot : styles.usedDot)]} />
      </Touchable>
    );
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {dates.map(renderDay)}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.gutter },
  content: { flexGrow: 1, gap: 5, paddingHorizontal: spacing.gutter },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: spacing.xs,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.glassBorder,
    backgroundColor: colors.glass,
  },
  wideDay: { paddingHorizontal: spacing.md },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 5, height: 5, marginTop: 2, borderRadius: radii.full },
  usedDot: { backgroundColor: colors.success },
  selectedDot: { backgroundColor: colors.onPrimary },
}));
