// Each path is a screen in src/navigation/linking.ts.
export const WIDGET_URLS = {
  allowances: 'wellworn://settings/allowances',
  items: 'wellworn://items',
  newItem: 'wellworn://edit-item',
  settings: 'wellworn://settings/widgets',
} as const;

const LOG_USE_URL_PATTERN = /^wellworn:\/\/items\/([\w-]+)\?logUse=([\w-]+)$/;

export interface LogUseLink {
  itemId: string;
  /** Changes after every tap, which distinguishes a new tap from a replayed launch URL. */
  token: string;
}

export function buildItemUrl(itemId: string): string {
  return `wellworn://items/${itemId}`;
}

export function buildLogUseUrl({ itemId, token }: LogUseLink): string {
  return `${buildItemUrl(itemId)}?logUse=${token}`;
}

/** Null for any other URL. */
export function parseLogUseUrl(url: string | null): LogUseLink | null {
  const [, itemId, token] = url?.match(LOG_USE_URL_PATTERN) ?? [];
  return itemId && token ? { itemId, token } : null;
}
