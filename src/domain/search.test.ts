import { buildItem } from '../../test/builders';
import { matchesSearchTerms, parseSearchTerms } from './search';

const item = buildItem({ name: 'Café grinder', category: 'Kitchen', notes: 'Brand: コマンダンテ' });

it.each(['', '  ', 'GRIND', 'cafe', 'ｃａｆｅ', 'kitchen', 'brand', 'ｺﾏﾝﾀﾞﾝﾃ', 'grinder kitchen'])(
  'matches the query "%s"',
  (query) => {
    expect(matchesSearchTerms(item, parseSearchTerms(query))).toBe(true);
  },
);

it.each(['kettle', 'grinder kettle', 'grinderkitchen', '.*'])('does not match "%s"', (query) => {
  expect(matchesSearchTerms(item, parseSearchTerms(query))).toBe(false);
});

it('does not match "null" for an absent field', () => {
  expect(matchesSearchTerms(buildItem({ notes: null }), ['null'])).toBe(false);
});
