import type { Item } from '@/domain/records';
import { useServices } from '@/services/ServicesContext';

import { useHasPlus } from './useEntitlement';

/** Returns a function that gives an item's photo URI, or null without a photo or without Plus. */
export function usePhotoUri(): (item: Pick<Item, 'photoPath'>) => string | null {
  const { fileStorage } = useServices();
  const hasPlus = useHasPlus();
  return ({ photoPath }) => (hasPlus && photoPath ? fileStorage.getPhotoUri(photoPath) : null);
}
