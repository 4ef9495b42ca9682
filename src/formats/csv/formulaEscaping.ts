/**
 * Text that a spreadsheet would evaluate. The export prefixes it with an apostrophe. Text that
 * already has apostrophes there gets one more, which keeps the escaping reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}
