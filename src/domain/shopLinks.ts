import { LIMITS } from './limits';
import { isBlank, validateText, type ValidationIssue } from './validation';

// A shop's Share action puts the product's name before the link.
const TRAILING_URL = /https?:\/\/[^\s/?#]\S*$/i;
const URL_WITHOUT_SCHEME = /^(?:[a-z\d-]+\.)+[a-z]{2,}(?:[/?#]\S*)?$/i;
const HOST_NAME = /^https?:\/\/(?:[^/\\?#]*@)?(?:www\.)?([^/\\?#:]+)/i;

/** The http(s) URL that ends `text`, or null. `https://` is added to a bare host name. */
export function parseShopLink(text: string): string | null {
  const trimmedText = text.trim();
  if (URL_WITHOUT_SCHEME.test(trimmedText)) return `https://${trimmedText}`;
  const url = TRAILING_URL.exec(trimmedText)?.[0];
  // Android matches a URL's scheme case-sensitively.
  return url?.replace(/^https?/i, (scheme) => scheme.toLowerCase()) ?? null;
}

/** Blank text is valid, because the link is optional. */
export function validateShopLink(text: string): ValidationIssue | null {
  if (isBlank(text)) return null;
  const url = parseShopLink(text);
  return url === null ? { code: 'invalidUrl' } : validateText(url, LIMITS.urlLength);
}

/** The host name of `url`, without `www.`. */
export function getHostName(url: string): string {
  return HOST_NAME.exec(url)?.[1]?.toLowerCase() ?? url;
}
