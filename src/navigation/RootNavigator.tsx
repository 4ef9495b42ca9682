import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { StackParams } from '@/routes';
import { AllowancesScreen } from '@/screens/AllowancesScreen/AllowancesScreen';
import { BackupScreen } from '@/screens/BackupScreen/BackupScreen';
import { CalculatorScreen } from '@/screens/CalculatorScreen/CalculatorScreen';
import { CloudSyncScreen } from '@/screens/CloudSyncScreen/CloudSyncScreen';
import { CompareScreen } from '@/screens/CompareScreen/CompareScreen';
import { CoolingEditorScreen } from '@/screens/CoolingEditorScreen/CoolingEditorScreen';
import { CoolingEntryScreen } from '@/screens/CoolingEntryScreen/CoolingEntryScreen';
import { ExportScreen } from '@/screens/ExportScreen/ExportScreen';
import { ImportScreen } from '@/screens/ImportScreen/ImportScreen';
import { ItemDetailScreen } from '@/screens/ItemDetailScreen/ItemDetailScreen';
import { ItemEditorScreen } from '@/screens/ItemEditorScreen/ItemEditorScreen';
import { LanguageScreen } from '@/screens/LanguageScreen/LanguageScreen';
import { LogSeveralScreen } from '@/screens/LogSeveralScreen/LogSeveralScreen';
import { PaywallScreen } from '@/screens/PaywallScreen/PaywallScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen/PrivacyScreen';
import { ShareCardScreen } from '@/screens/ShareCardScreen/ShareCardScreen';
import { TrendScreen } from '@/screens/TrendScreen/TrendScreen';
import { UsageLogScreen } from '@/screens/UsageLogScreen/UsageLogScreen';
import { WidgetsScreen } from '@/screens/WidgetsScreen/WidgetsScreen';

import { PlusGate } from './PlusGate';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
      <Stack.Screen name="UsageLog" component={UsageLogScreen} />
      <Stack.Screen name="LogSeveral" component={LogSeveralScreen} />
      <Stack.Screen name="ShareCard" component={ShareCardScreen} />
      <Stack.Screen name="CoolingEntry" component={CoolingEntryScreen} />
      <Stack.Screen name="Calculator" component={CalculatorScreen} />
      <Stack.Screen name="Allowances" component={AllowancesScreen} />
      <Stack.Screen name="Language" component={LanguageScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="CloudSync" component={CloudSyncScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      {/* Not native modals, which on iOS would cover the sheets and the toast. */}
      <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="CoolingEditor" component={CoolingEditorScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
      </Stack.Group>
      <Stack.Group screenLayout={({ children }) => <PlusGate>{children}</PlusGate>}>
        <Stack.Screen name="Trend" component={TrendScreen} />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Widgets" component={WidgetsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
