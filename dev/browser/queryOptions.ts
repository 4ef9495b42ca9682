import { OPTION_NAMES, parseOptions, type DevOptions, type OptionTexts } from '../options';

const SESSION_KEY = 'dev/options';

/** Removes `name` from the address, where the navigator would read it as a route parameter. */
export function takeQueryParameter(name: string): string | null {
  const url = new URL(location.href);
  const value = url.searchParams.get(name);
  url.searchParams.delete(name);
  if (value !== null) history.replaceState(history.state, '', url);
  return value;
}

/** The options of the query string. Without any, those that this tab was last opened with. */
export function loadQueryOptions(): DevOptions {
  const texts: OptionTexts = {};
  for (const name of OPTION_NAMES) {
    const text = takeQueryParameter(name);
    if (text !== null) texts[name] = text;
  }
  if (Object.keys(texts).length > 0) sessionStorage.setItem(SESSION_KEY, JSON.stringify(texts));
  return parseOptions(JSON.parse(sessionStorage.getItem(SESSION_KEY) ?? '{}'));
}
