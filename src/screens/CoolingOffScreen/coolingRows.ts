import type { CoolingGroups } from '@/domain/coolingOff';
import type { CoolingEntry } from '@/domain/records';

export type CoolingRow =
  | { type: 'title'; key: 'ready' | 'waiting' }
  | { type: 'decidedToggle'; key: 'decided' }
  | { type: 'readyCard' | 'entry'; key: string; entry: CoolingEntry };

function toEntryRows(type: 'readyCard' | 'entry', entries: readonly CoolingEntry[]): CoolingRow[] {
  return entries.map((entry) => ({ type, key: entry.id, entry }));
}

/** The list's rows. An empty group has no title. */
export function listCoolingRows(
  { ready, waiting, decided }: CoolingGroups,
  isDecidedExpanded: boolean,
): CoolingRow[] {
  const rows: CoolingRow[] = [];
  if (ready.length > 0) {
    rows.push({ type: 'title', key: 'ready' }, ...toEntryRows('readyCard', ready));
  }
  if (waiting.length > 0) {
    rows.push({ type: 'title', key: 'waiting' }, ...toEntryRows('entry', waiting));
  }
  if (decided.length > 0) rows.push({ type: 'decidedToggle', key: 'decided' });
  if (isDecidedExpanded) rows.push(...toEntryRows('entry', decided));
  return rows;
}
