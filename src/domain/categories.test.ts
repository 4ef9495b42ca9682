import { buildItem } from '../../test/builders';
import { getCategoryStyle, getItemStyle, listCategories } from './categories';

it.each(['Kitchen', 'KÜCHE', 'kuche', 'キッチン'])('recognizes "%s" as the kitchen', (category) => {
  expect(getCategoryStyle(category)).toEqual({ icon: 'coffee', colorIndex: 0 });
});

it('gives an unknown category the same style in any letter case', () => {
  expect(getCategoryStyle('Garden')).toEqual(getCategoryStyle('gARDEN'));
});

it.each([null, 'Garden', 'constructor'])('gives the category %s the tag icon', (category) => {
  expect(getCategoryStyle(category).icon).toBe('tag');
});

it("combines an item's own icon with its category's color", () => {
  const style = getItemStyle({ category: 'Kitchen', icon: 'blender' });
  expect(style).toEqual({ icon: 'blender', colorIndex: 0 });
});

it("falls back to the category's icon when the item's is unknown", () => {
  expect(getItemStyle({ category: 'Kitchen', icon: 'hoverboard' }).icon).toBe('coffee');
});

it('lists distinct categories, most frequent first', () => {
  const items = ['Tech', 'Home', null, 'Home'].map((category) => buildItem({ category }));
  expect(listCategories(items)).toEqual(['Home', 'Tech']);
});
