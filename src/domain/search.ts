import type { Item } from './records';

/** Lower case, without Latin diacritics or width variants: `Café` and `ｃａｆｅ` give `cafe`. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
}

export function parseSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

const searchTextByItem = new WeakMap<Item, string>();

/** Whether every term occurs in the item's name, category or notes. */
export function matchesSearchTerms(item: Item, terms: readonly string[]): boolean {
  if (terms.length === 0) return true;
  const searchText =
    searchTextByItem.get(item) ??
    normalizeSearchText([item.name, item.category, item.notes].join('\n'));
  searchTextByItem.set(item, searchText);
  return terms.every((term) => searchText.includes(term));
}
