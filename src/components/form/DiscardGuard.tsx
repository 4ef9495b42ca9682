import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheet/ConfirmSheet';

/** Asks before a screen with a changed Formik form is left, unless the form is being submitted. */
export function DiscardGuard({ isEnabled = true }: { isEnabled?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dirty, isSubmitting } = useFormikContext();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isEnabled && dirty && !isSubmitting, ({ data }) =>
    setBlockedAction(data.action),
  );

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      onConfirm={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
