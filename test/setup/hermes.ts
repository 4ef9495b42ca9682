// Removes the APIs that Node has and Hermes lacks on iOS or Android, so that using one fails.

function removeProperties(target, names) {
  for (const name of names) delete target[name];
}

const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

removeProperties(globalThis, ['crypto']);
removeProperties(Array.prototype, ['toSorted']);
removeProperties(Object, ['groupBy']);
removeProperties(Map, ['groupBy']);
removeProperties(iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype));
removeProperties(Intl, [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
]);
removeProperties(Intl.NumberFormat.prototype, ['formatToParts']);

// iOS ignores these options without an error.
Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locale, options]) {
    if (options?.notation === 'compact' || options?.currencyDisplay === 'narrowSymbol') {
      throw new RangeError(`Hermes on iOS does not support ${JSON.stringify(options)}`);
    }
    return new NumberFormat(locale, options);
  },
});
