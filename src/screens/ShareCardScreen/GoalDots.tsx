import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';

import { lightColors } from '@/themes/colors';

const COLUMN_COUNT = 20;
const ROW_COUNT = 5;
const DOT_COUNT = COLUMN_COUNT * ROW_COUNT;
/** As a fraction of the distance between two dots. */
const DOT_DIAMETER = 0.68;

/** Some progress fills at least one dot, and only a reached goal fills them all. */
export function countFilledDots(ratio: number): number {
  if (ratio === 0) return 0;
  if (ratio === 1) return DOT_COUNT;
  return Math.min(DOT_COUNT - 1, Math.max(1, Math.round(ratio * DOT_COUNT)));
}

/** One dot for each percent of a goal. */
export function GoalDots({ ratio, width }: { ratio: number; width: number }): ReactNode {
  const filledCount = countFilledDots(ratio);
  const pitch = width / (COLUMN_COUNT - 1 + DOT_DIAMETER);
  const radius = (pitch * DOT_DIAMETER) / 2;
  return (
    <Svg width={width} height={Math.ceil(pitch * (ROW_COUNT - 1 + DOT_DIAMETER))}>
      {Array.from({ length: DOT_COUNT }, (_, index) => (
        <Circle
          key={index}
          cx={radius + pitch * (index % COLUMN_COUNT)}
          cy={radius + pitch * Math.floor(index / COLUMN_COUNT)}
          r={radius}
          fill={index < filledCount ? lightColors.cardAccent : lightColors.cardDivider}
        />
      ))}
    </Svg>
  );
}
