import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, type ComposedGesture } from 'react-native-gesture-handler';

import { AppText } from '@/components/AppText';
import { usePanelContentWidth } from '@/components/usePanelContentWidth';
import { getCostReading, type CostHistory } from '@/domain/costHistory';
import type { Amount, CurrencyCode, TrackingMode } from '@/domain/records';
import type { Trend } from '@/domain/trend';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useLayout } from '@/themes/LayoutContext';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import type { CostAxis } from './chartAxes';
import { ChartPlot } from './ChartPlot';
import { useChartLayout } from './useChartLayout';

/** A drag reads the chart once it has moved this far sideways, and scrolls if it moves down first. */
const DRAG_THRESHOLD = 8;
const ACCESSIBILITY_STEP_COUNT = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DOT_SIZE = 14;

function createReadingGesture(onRead: (x: number) => void): ComposedGesture {
  const drag = Gesture.Pan()
    .withTestId('trendDrag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    // The screen's edges belong to the system's back gesture.
    .hitSlop({ horizontal: -spacing.sm })
    .onStart(({ x }) => onRead(x))
    .onUpdate(({ x }) => onRead(x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart(({ x }) => onRead(x));
  return Gesture.Race(drag, tap);
}

interface TrendChartProps {
  history: CostHistory;
  trend: Trend;
  costAxis: CostAxis;
  mode: TrackingMode;
  currency: CurrencyCode;
  goalCost: Amount | null;
}

export function TrendChart({
  history,
  trend,
  costAxis,
  mode,
  currency,
  goalCost,
}: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatUnitCost } = useFormatters();
  const { isCompact } = useLayout();
  const styles = useStyles();
  const width = usePanelContentWidth();
  const layout = useChartLayout(trend, costAxis, currency, width);
  const { first, last } = trend;

  const [touchedDayIndex, setTouchedDayIndex] = useState<number | null>(null);
  const gesture = useMemo(
    () => createReadingGesture((x) => setTouchedDayIndex(layout.getDayIndex(x))),
    [layout],
  );
  const goalLine = useMemo(() => {
    if (goalCost === null) return null;
    const label = t('trend.goal', { cost: formatUnitCost(goalCost, currency) });
    return { cost: Number(goalCost), label };
  }, [goalCost, currency, formatUnitCost, t]);

  const dayIndex = Math.max(first.dayIndex, Math.min(touchedDayIndex ?? Infinity, last.dayIndex));
  const reading = getCostReading(history, mode, dayIndex);
  const unitCost = reading.unitCost ?? last.unitCost;
  const costText = t(`units.${mode}.cost`, { cost: formatUnitCost(unitCost, currency) });
  const countText = t(`units.${mode}.count`, { count: reading.unitCount });
  const dateText = `${formatDate(reading.date)} · ${countText}`;
  const summary = t(`trend.summary.${mode}`, {
    firstCost: formatUnitCost(first.unitCost, currency),
    firstDate: formatDate(first.date),
    lastCost: formatUnitCost(last.unitCost, currency),
    lastDate: formatDate(last.date),
  });

  function stepReading({ nativeEvent }: AccessibilityActionEvent): void {
    const step = Math.ceil((last.dayIndex - first.dayIndex) / ACCESSIBILITY_STEP_COUNT);
    setTouchedDayIndex(dayIndex + (nativeEvent.actionName === 'increment' ? step : -step));
  }

  const x = layout.getX(dayIndex);
  const { top, bottom } = layout.plot;
  return (
    <View
      accessible
      // `role="slider"` does not give the adjustable trait on iOS.
      accessibilityRole="adjustable"
      aria-label={[summary, goalLine?.label].filter(Boolean).join(' ')}
      aria-valuemin={first.dayIndex}
      aria-valuemax={last.dayIndex}
      aria-valuenow={dayIndex}
      aria-valuetext={`${dateText}, ${costText}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={stepReading}
    >
      <View style={[styles.readout, isCompact && styles.stackedReadout]}>
        <AppText variant="caption" color="onSurfaceMuted">
          {dateText}
        </AppText>
        <AppText variant="labelStrong">{costText}</AppText>
      </View>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} style={{ height: layout.height }}>
          <ChartPlot points={trend.points} goalLine={goalLine} layout={layout} />
          {touchedDayIndex !== null && (
            <View style={[styles.cursor, { left: x, top, height: bottom - top }]} />
          )}
          <View style={[styles.dot, { left: x, top: layout.getY(Number(unitCost)) }]} />
        </View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  readout: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginBottom: spacing.xs,
  },
  stackedReadout: { flexDirection: 'column', alignItems: 'flex-start' },
  cursor: { position: 'absolute', width: 1, backgroundColor: colors.onSurfaceMuted },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginLeft: -DOT_SIZE / 2,
    marginTop: -DOT_SIZE / 2,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: colors.surface,
    backgroundColor: colors.primary,
  },
}));
