import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { playSuccessHaptic } from '@/components/haptics';
import { ConfirmSheet } from '@/components/sheet/ConfirmSheet';
import { showToast } from '@/components/Toast';
import { calculateWaitProgress } from '@/domain/coolingOff';
import type { CoolingEntry } from '@/domain/records';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import { buyEntry, reopenEntry, skipEntry } from '@/store/coolingThunks';
import { useAppDispatch } from '@/store/hooks';
import { spacing } from '@/themes/tokens';

import { ExtendSheet } from './ExtendSheet';

/** Bought, Skipped and Extend for an undecided entry. */
export function DecisionButtons({ entry }: { entry: CoolingEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const guardDoubleTap = useDoubleTapGuard();
  const { remainingDayCount } = calculateWaitProgress(entry, useToday());
  const [openSheet, setOpenSheet] = useState<'buyEarly' | 'extend' | null>(null);
  const { name } = entry;

  function markBought(): void {
    setOpenSheet(null);
    dispatch(buyEntry(entry));
    playSuccessHaptic();
    navigation.navigate('ItemEditor', { itemId: entry.id });
  }

  function markSkipped(): void {
    const amount = formatAmount(entry.price, entry.currency);
    dispatch(skipEntry(entry));
    playSuccessHaptic();
    showToast({
      message: t('cooling.toasts.skipped', { name, amount }),
      action: { label: t('common.undo'), onPress: () => dispatch(reopenEntry(entry)) },
    });
  }

  function renderButton(label: string, onPress: () => void): ReactNode {
    return (
      <Button
        label={label}
        accessibilityLabel={t('cooling.actions.forEntry', { action: label, name })}
        variant="secondary"
        size="small"
        style={styles.button}
        onPress={onPress}
      />
    );
  }

  return (
    <View style={styles.row}>
      {renderButton(
        t('cooling.actions.bought'),
        remainingDayCount > 0 ? () => setOpenSheet('buyEarly') : markBought,
      )}
      {renderButton(t('cooling.actions.skipped'), guardDoubleTap(markSkipped))}
      {renderButton(t('cooling.actions.extend'), () => setOpenSheet('extend'))}
      {openSheet === 'buyEarly' && (
        <ConfirmSheet
          title={t('cooling.buyEarly.title', { name })}
          message={t('cooling.buyEarly.message', { count: remainingDayCount })}
          confirmLabel={t('cooling.buyEarly.confirm')}
          cancelLabel={t('cooling.buyEarly.cancel')}
          onConfirm={markBought}
          onCancel={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'extend' && <ExtendSheet entry={entry} onClose={() => setOpenSheet(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
});
