import Big from 'big.js';
import { scaleLinear } from 'd3-scale';
import { useMemo } from 'react';

import type { CurrencyCode } from '@/domain/records';
import type { Trend } from '@/domain/trend';
import { useFormatters } from '@/i18n/LocaleProvider';
import { useTypeStyle } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';
import { typography } from '@/themes/typography';

import { createDateAxis, type CostAxis } from './chartAxes';

const PLOT_HEIGHT_RATIO = 0.65;
/** Room for the dot on the line's end. */
const PLOT_INSET = 8;
/** Larger axis labels would leave no room for the plot. The readout above it scales fully. */
const MAX_LABEL_SCALE = 1.3;
/** In multiples of the font size. */
const CHARACTER_WIDTH = 0.62;
const DATE_LABEL_WIDTH = 4.6;
const MAX_COST_LABEL_WIDTH_RATIO = 0.3;

export interface AxisLabel {
  text: string;
  /** The y of a cost label, or the x of a date label. */
  position: number;
}

export interface ChartLayout {
  width: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  getX(dayIndex: number): number;
  getY(cost: number): number;
  /** The day of the trend that is nearest to `x`. */
  getDayIndex(x: number): number;
  costLabels: AxisLabel[];
  /** Long labels sit on their grid lines instead of beside the plot. */
  areCostLabelsInside: boolean;
  dateLabels: AxisLabel[];
  dateLabelWidth: number;
  labelHeight: number;
  labelShrinkFactor: number;
}

export function useChartLayout(
  trend: Trend,
  costAxis: CostAxis,
  currency: CurrencyCode,
  width: number,
): ChartLayout {
  const { formatAmount, formatDate } = useFormatters();
  const { renderedFontSize } = useTypeStyle('caption');

  return useMemo(() => {
    const fontSize = Math.min(renderedFontSize, typography.caption.fontSize * MAX_LABEL_SCALE);
    const labelHeight = (fontSize * typography.caption.lineHeight) / typography.caption.fontSize;
    const formatTick = (tick: number): string =>
      formatAmount(Big(tick).prec(6).toFixed(), currency);
    const longestLength = Math.max(...costAxis.ticks.map((tick) => formatTick(tick).length));
    const costLabelWidth = longestLength * fontSize * CHARACTER_WIDTH + spacing.md;
    const areCostLabelsInside = costLabelWidth > width * MAX_COST_LABEL_WIDTH_RATIO;

    const plotHeight = Math.round(width * PLOT_HEIGHT_RATIO);
    const plot = {
      left: areCostLabelsInside ? PLOT_INSET : costLabelWidth,
      right: width - PLOT_INSET,
      top: labelHeight,
      bottom: labelHeight + plotHeight,
    };
    const xScale = scaleLinear(
      [trend.first.dayIndex, trend.last.dayIndex],
      [plot.left, plot.right],
    );
    const getY = (cost: number): number => plot.bottom - costAxis.getPosition(cost) * plotHeight;
    const dateLabelWidth = fontSize * DATE_LABEL_WIDTH;
    const maxTickCount = Math.max(1, Math.floor((plot.right - plot.left) / dateLabelWidth));
    const lastLabelX = width + spacing.gutter - dateLabelWidth / 2;
    const { ticks, dateStyle } = createDateAxis(trend, maxTickCount);

    return {
      width,
      height: plot.bottom + spacing.sm + labelHeight,
      plot,
      getX: xScale.clamp(true),
      getY,
      getDayIndex: (x) => Math.round(xScale.invert(x)),
      costLabels: costAxis.ticks.map((tick) => ({ text: formatTick(tick), position: getY(tick) })),
      areCostLabelsInside,
      dateLabels: ticks.map(({ date, dayIndex }) => ({
        text: formatDate(date, dateStyle),
        position: Math.min(xScale(dayIndex), lastLabelX),
      })),
      dateLabelWidth,
      labelHeight,
      labelShrinkFactor: fontSize / renderedFontSize,
    };
  }, [trend, costAxis, currency, width, renderedFontSize, formatAmount, formatDate]);
}
