import type { Item } from './records';
import { normalizeSearchText } from './search';

const CATEGORY_COLOR_COUNT = 5;
const UNCATEGORIZED_COLOR_INDEX = 2;

/** The icons that the editor offers, named as in Material Design Icons. */
export const ITEM_ICONS = [
  'tag',
  'hanger',
  'tshirt-crew',
  'shoe-sneaker',
  'shoe-heel',
  'bag-personal',
  'purse',
  'watch',
  'sunglasses',
  'laptop',
  'cellphone',
  'tablet',
  'headphones',
  'camera',
  'television',
  'controller',
  'coffee',
  'pot-steam',
  'blender',
  'fridge',
  'sofa',
  'bed',
  'floor-lamp',
  'washing-machine',
  'vacuum',
  'tools',
  'flower',
  'bike',
  'dumbbell',
  'tennis',
  'ski',
  'tent',
  'car',
  'bag-suitcase',
  'guitar-acoustic',
  'book-open-variant',
  'baby-carriage',
  'paw',
  'lipstick',
  'ticket',
] as const;
export type ItemIcon = (typeof ITEM_ICONS)[number];

/** The categories that the editor suggests. Their labels are in the locale files. */
export const SUGGESTED_CATEGORIES = ['clothing', 'kitchen', 'tech', 'sport', 'home'] as const;

export interface CategoryStyle {
  icon: ItemIcon;
  /** An index into the theme's category colours. */
  colorIndex: number;
}

// A category is the user's own text, so known ones are recognised by name in every language.
const KNOWN_CATEGORIES: (CategoryStyle & { names: string })[] = [
  { icon: 'coffee', colorIndex: 0, names: 'kitchen cocina cuisine küche cozinha キッチン 厨房' },
  {
    icon: 'hanger',
    colorIndex: 1,
    names:
      'clothing clothes ropa vêtements kleidung roupas 衣類 服装 coat jacket dress skirt jeans bottom outerwear',
  },
  { icon: 'tshirt-crew', colorIndex: 1, names: 'shirt shirts top tops sweater' },
  {
    icon: 'shoe-sneaker',
    colorIndex: 3,
    names: 'shoes boots flats sneakers zapatos chaussures schuhe sapatos 靴 鞋',
  },
  { icon: 'shoe-heel', colorIndex: 3, names: 'heels' },
  { icon: 'purse', colorIndex: 4, names: 'accessory accessories bag bags' },
  {
    icon: 'laptop',
    colorIndex: 2,
    names: 'tech electronics tecnología high-tech technik 家電 数码',
  },
  { icon: 'bike', colorIndex: 3, names: 'sport sports deporte esporte スポーツ 运动' },
  {
    icon: 'sofa',
    colorIndex: 4,
    names: 'home furniture hogar maison wohnen casa インテリア 家居',
  },
];

const stylesByName = new Map<string, CategoryStyle>(
  KNOWN_CATEGORIES.flatMap(({ names, ...style }) =>
    names.split(' ').map((name) => [normalizeSearchText(name), style] as const),
  ),
);

/** An unknown category gets a colour derived from its name, the same on every device. */
export function getCategoryStyle(category: string | null): CategoryStyle {
  const name = normalizeSearchText(category ?? '');
  const characterSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const colorIndex = (UNCATEGORIZED_COLOR_INDEX + characterSum) % CATEGORY_COLOR_COUNT;
  return stylesByName.get(name) ?? { icon: 'tag', colorIndex };
}

/** The item's own icon when this version has it, otherwise its category's. */
export function getItemStyle(item: Pick<Item, 'category' | 'icon'>): CategoryStyle {
  const categoryStyle = getCategoryStyle(item.category);
  const icon = ITEM_ICONS.find((name) => name === item.icon) ?? categoryStyle.icon;
  return { icon, colorIndex: categoryStyle.colorIndex };
}

/** The distinct categories of `items`, most frequent first. */
export function listCategories(items: readonly Item[]): string[] {
  const counts = new Map<string, number>();
  for (const { category } of items) {
    if (category) counts.set(category, (counts.get(category) ?? 0) + 1);
  }
  return [...counts].sort((first, second) => second[1] - first[1]).map(([category]) => category);
}
