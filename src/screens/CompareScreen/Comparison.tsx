import type { ReactNode } from 'react';

import { usePanelContentWidth } from '@/components/usePanelContentWidth';
import type { ItemSummary } from '@/domain/costs';
import type { Item } from '@/domain/records';
import { useLayout, useTypeStyle } from '@/themes/LayoutContext';

import { CELL_PADDING } from './CellValue';
import { ComparisonList } from './ComparisonList';
import { ComparisonTable, LABEL_COLUMN_WIDTH } from './ComparisonTable';
import { useComparisonRows } from './useComparisonRows';

/** The average width of a figure's characters, in multiples of the font size. */
const CHARACTER_WIDTH = 0.58;

interface ComparisonProps {
  compared: readonly ItemSummary[];
  onRemove(item: Item): void;
}

/** The figures as a table where its columns fit, otherwise as a list. */
export function Comparison({ compared, onRemove }: ComparisonProps): ReactNode {
  const rows = useComparisonRows(compared);
  const tableWidth = usePanelContentWidth();
  const { hasLargeText } = useLayout();
  const { renderedFontSize } = useTypeStyle('label');

  const columnWidth = (tableWidth - LABEL_COLUMN_WIDTH) / compared.length;
  const textLengths = rows.flatMap(({ cells }) => cells.map(({ text }) => text?.length ?? 0));
  const cellWidth = Math.max(...textLengths) * renderedFontSize * CHARACTER_WIDTH + CELL_PADDING;

  const props = { items: compared.map(({ item }) => item), rows, onRemove };
  if (hasLargeText || cellWidth > columnWidth) return <ComparisonList {...props} />;
  return <ComparisonTable {...props} />;
}
