import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { StackParams } from '@/routes';

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['wellworn://'],
  // The default gives up after 150 ms, which would drop a widget's link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  config: {
    // A screen opened by a link has the tabs beneath it to go back to.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Items: { path: '', alias: ['items'] },
          CoolingOff: 'cooling-off',
          Insights: 'insights',
          Settings: 'settings',
        },
      },
      ItemDetail: 'items/:itemId',
      ItemEditor: 'edit-item',
      UsageLog: 'items/:itemId/uses',
      ShareCard: 'items/:itemId/share',
      Trend: 'items/:itemId/trend',
      LogSeveral: 'log-several',
      Compare: 'compare',
      CoolingEntry: 'cooling-off/:entryId',
      CoolingEditor: 'edit-entry',
      Calculator: 'calculator',
      Allowances: 'settings/allowances',
      Language: 'settings/language',
      Privacy: 'settings/privacy',
      CloudSync: 'settings/sync',
      Backup: 'settings/backup',
      Import: 'settings/import',
      Export: 'settings/export',
      Widgets: 'settings/widgets',
      Paywall: 'plus',
    },
  },
};
