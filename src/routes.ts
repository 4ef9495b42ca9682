import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Amount, CurrencyCode } from '@/domain/records';

export type TabParams = {
  Items: undefined;
  CoolingOff: undefined;
  Insights: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ItemDetail: { itemId: string };
  /** Without `itemId`, it adds an item. */
  ItemEditor: { itemId?: string } | undefined;
  UsageLog: { itemId: string };
  LogSeveral: undefined;
  ShareCard: { itemId: string };
  CoolingEntry: { entryId: string };
  /** Without `entryId`, it adds an entry, prefilled with `price` and `currency`. */
  CoolingEditor: { entryId?: string; price?: Amount; currency?: CurrencyCode } | undefined;
  /** With `entryId`, it opens on that cooling-off entry's price. */
  Calculator: { entryId?: string } | undefined;
  Allowances: undefined;
  Language: undefined;
  Privacy: undefined;
  CloudSync: { startsLinking?: boolean } | undefined;
  Backup: { startsRestore?: boolean } | undefined;
  Import: undefined;
  Paywall: undefined;
  Trend: { itemId: string };
  Compare: { itemId?: string } | undefined;
  Export: undefined;
  Widgets: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// Types `useNavigation()` across the app, as React Navigation documents.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
