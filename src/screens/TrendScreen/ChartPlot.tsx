import { area, curveMonotoneX, line } from 'd3-shape';
import { memo, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import type { TrendPoint } from '@/domain/trend';
import { useTheme } from '@/themes/ThemeContext';
import { spacing } from '@/themes/tokens';

import type { ChartLayout } from './useChartLayout';

export interface GoalLine {
  cost: number;
  label: string;
}

interface ChartPlotProps {
  points: readonly TrendPoint[];
  goalLine: GoalLine | null;
  layout: ChartLayout;
}

function AxisLabels({ layout }: { layout: ChartLayout }): ReactNode {
  const { plot, labelHeight, dateLabelWidth, areCostLabelsInside } = layout;
  const textProps = {
    variant: 'caption',
    color: 'onSurfaceMuted',
    shrinkFactor: layout.labelShrinkFactor,
  } as const;
  const costLabelOffset = areCostLabelsInside ? labelHeight : labelHeight / 2;
  return (
    <>
      {layout.costLabels.map(({ text, position }) => (
        <AppText
          key={position}
          {...textProps}
          style={[styles.label, { left: 0, top: position - costLabelOffset }]}
        >
          {text}
        </AppText>
      ))}
      {layout.dateLabels.map(({ text, position }) => (
        <AppText
          key={position}
          {...textProps}
          align="center"
          style={[
            styles.label,
            { left: position - dateLabelWidth / 2, top: plot.bottom + spacing.sm },
            { width: dateLabelWidth },
          ]}
        >
          {text}
        </AppText>
      ))}
    </>
  );
}

/** The parts of the chart that do not follow the finger. Memoized, so that a drag skips them. */
export const ChartPlot = memo(function ChartPlot({
  points,
  goalLine,
  layout,
}: ChartPlotProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { plot, getX, getY } = layout;
  const getPointX = ({ dayIndex }: TrendPoint): number => getX(dayIndex);
  const getPointY = ({ cost }: TrendPoint): number => getY(cost);
  const linePath = line(getPointX, getPointY).curve(curveMonotoneX)(points);
  const areaPath = area(getPointX, plot.bottom, getPointY).curve(curveMonotoneX)(points);
  const getRuleProps = (y: number): Record<string, number> => ({
    x1: plot.left,
    x2: layout.width,
    y1: y,
    y2: y,
  });

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={layout.width} height={layout.height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.primary} stopOpacity={0.2} />
            <Stop offset="1" stopColor={colors.primary} stopOpacity={0.04} />
          </LinearGradient>
        </Defs>
        {layout.costLabels.map(({ position }) => (
          <Line key={position} {...getRuleProps(position)} stroke={colors.surfaceMuted} />
        ))}
        <Path d={areaPath ?? ''} fill={`url(#${gradientId})`} />
        {goalLine && (
          <Line
            {...getRuleProps(getY(goalLine.cost))}
            stroke={colors.success}
            strokeWidth={1.25}
            strokeDasharray="4 4"
          />
        )}
        <Path
          d={linePath ?? ''}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AxisLabels layout={layout} />
      {goalLine && (
        <AppText
          variant="labelStrong"
          color="success"
          shrinkFactor={layout.labelShrinkFactor * 0.9}
          style={[
            styles.label,
            { top: getY(goalLine.cost) - layout.labelHeight },
            layout.areCostLabelsInside ? { right: 0 } : { left: plot.left + spacing.xs },
          ]}
        >
          {goalLine.label}
        </AppText>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ label: { position: 'absolute' } });
