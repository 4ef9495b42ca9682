import { useTranslation } from 'react-i18next';

import { useHasPlus } from './useEntitlement';

/** The `badge` of a control that leads to a Plus feature. Undefined for a user who has Plus. */
export function usePlusBadge(): string | undefined {
  const { t } = useTranslation();
  return useHasPlus() ? undefined : t('common.plus');
}
