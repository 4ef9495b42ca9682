import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showToast } from '@/components/Toast';
import { isEndStatus } from '@/domain/records';
import { parseLogUseUrl, type LogUseLink } from '@/formats/widgetLinks';
import { useServices } from '@/services/ServicesContext';
import type { KeyValueStorage } from '@/services/types';
import { useAppStore } from '@/store/hooks';
import { selectItem } from '@/store/itemSelectors';

import { useHasPlus } from './useEntitlement';
import { useLogUse } from './useLogUse';

const TOKEN_KEY = 'widgets/logUseToken';
const INITIAL_TOKEN = 'initial';

async function readToken(storage: KeyValueStorage): Promise<string> {
  try {
    const [entry] = await storage.multiGet([TOKEN_KEY]);
    return entry?.[1] ?? INITIAL_TOKEN;
  } catch {
    // A new token matches no launch URL, so a failed read cannot log a use twice.
    return randomUUID();
  }
}

/**
 * Logs a use for each tap on a widget's "+1"; the navigator opens the item from the same URL.
 * Returns the token for the next tap, or null until it is loaded.
 *
 * The launch URL is reported again after a remount, and when Android relaunches the app from its
 * recent tasks. It therefore counts only with the stored token, which every tap replaces.
 */
export function useWidgetTaps(): string | null {
  const { t } = useTranslation();
  const { keyValueStorage } = useServices();
  const store = useAppStore();
  const hasPlus = useHasPlus();
  const logUse = useLogUse();
  const [token, setToken] = useState<string | null>(null);

  const handleTap = useEffectEvent(({ itemId }: LogUseLink) => {
    const nextToken = randomUUID();
    setToken(nextToken);
    // The store's writes fail for the same cause, and it reports that to the user.
    keyValueStorage.multiSet([[TOKEN_KEY, nextToken]]).catch(() => {});

    const item = selectItem(store.getState(), itemId);
    // The item's screen explains a deleted item.
    if (!item) return;
    if (!hasPlus) {
      showToast({ message: t('widgets.needsPlus'), isError: true });
    } else if (isEndStatus(item.status)) {
      showToast({ message: t('widgets.itemEnded', { name: item.name }), isError: true });
    } else {
      logUse(item);
    }
  });

  useEffect(() => {
    let isMounted = true;
    async function handleLaunch(): Promise<void> {
      const [storedToken, launchUrl] = await Promise.all([
        readToken(keyValueStorage),
        Linking.getInitialURL(),
      ]);
      if (!isMounted) return;
      const link = parseLogUseUrl(launchUrl);
      if (link?.token === storedToken) handleTap(link);
      else setToken((currentToken) => currentToken ?? storedToken);
    }
    void handleLaunch();

    // An event is always a new tap, even from a widget that still holds the previous token.
    const subscription = Linking.addEventListener('url', ({ url }) => {
      const link = parseLogUseUrl(url);
      if (link) handleTap(link);
    });
    return () => {
      isMounted = false;
      subscription.remove();
    };
  }, [keyValueStorage]);

  return token;
}
