import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { SettingsGroup } from '@/components/SettingsGroup';
import { SettingsRow } from '@/components/SettingsRow';
import { CurrencySheet } from '@/components/sheet/CurrencySheet';
import { TrackingModeControl } from '@/components/TrackingModeControl';
import { buildWidgetSnapshot } from '@/formats/widgetSnapshot';
import { useWidgetInput } from '@/hooks/useWidgetInput';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { useAppDispatch } from '@/store/hooks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { spacing } from '@/themes/tokens';

import { ItemSheet } from './ItemSheet';
import { WidgetHelp } from './WidgetHelp';
import { WidgetPreview } from './WidgetPreview';

export function WidgetsScreen({ navigation }: ScreenProps<'Widgets'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormatters();
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'item' | 'currency' | null>(null);
  const input = useWidgetInput();
  // A preview opens no link, so it needs no token.
  const snapshot = useMemo(() => buildWidgetSnapshot({ ...input, logUseToken: '' }), [input]);
  const { items, itemId, figure, currency, allowance } = input;
  const item = input.itemSummary?.item;

  function chooseItem(): void {
    if (items.length === 0) navigation.navigate('ItemEditor');
    else setOpenSheet('item');
  }

  return (
    <Screen
      topBar={<TopBar title={t('settings.widgets')} onBack={navigation.goBack} />}
      hero={
        <View style={styles.previews}>
          <WidgetPreview content={snapshot.ItemWidget[0].content} onPress={chooseItem} />
          <WidgetPreview
            content={snapshot.MonthWidget[0].content}
            onPress={() => setOpenSheet('currency')}
          />
        </View>
      }
    >
      <SettingsGroup title={t('widgets.itemWidget')}>
        {items.length === 0 ? (
          <SettingsRow icon="plus" label={t('widgets.addItem')} onPress={chooseItem} />
        ) : (
          <SettingsRow
            icon="tag-outline"
            label={t('widgets.item')}
            value={item?.name ?? t('widgets.notChosen')}
            onPress={chooseItem}
          />
        )}
        {item && (
          <View style={styles.figureChoice}>
            <TrackingModeControl
              value={figure ?? item.trackingMode}
              onChange={(widgetFigure) => dispatch(preferencesChanged({ widgetFigure }))}
            />
          </View>
        )}
      </SettingsGroup>
      <SettingsGroup title={t('widgets.monthWidget')}>
        <SettingsRow
          icon="cash-multiple"
          label={t('currency.title')}
          value={currency}
          onPress={() => setOpenSheet('currency')}
        />
        <SettingsRow
          icon="wallet-outline"
          label={t('allowance.title')}
          value={allowance === null ? t('allowance.notSet') : formatAmount(allowance, currency)}
          onPress={() => navigation.navigate('Allowances')}
        />
      </SettingsGroup>
      <WidgetHelp />
      {openSheet === 'item' && (
        <ItemSheet
          itemId={itemId}
          onSelect={(widgetItemId) =>
            dispatch(preferencesChanged({ widgetItemId, widgetFigure: null }))
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={currency}
          onSelect={(widgetCurrency) => dispatch(preferencesChanged({ widgetCurrency }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  figureChoice: { padding: spacing.md },
});
