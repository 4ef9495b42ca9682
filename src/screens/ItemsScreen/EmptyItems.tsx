import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddItemButton } from '@/components/AddItemButton';
import { AppText } from '@/components/AppText';
import { Screen } from '@/components/screen/Screen';
import { TabHeading } from '@/components/screen/TabHeading';
import { SplitRow } from '@/components/SplitRow';
import { StateMessage } from '@/components/StateMessage';
import { TextButton } from '@/components/TextButton';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

import { ExampleCard } from './ExampleCard';

export function EmptyItems(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isCompact } = useLayout();
  return (
    <Screen
      isTabRoot
      hero={
        <>
          <TabHeading title={t('common.appName')} />
          <AppText color="onGradient">{t('items.empty.tagline')}</AppText>
        </>
      }
    >
      {!isCompact && <ExampleCard />}
      <StateMessage title={t('items.empty.title')} message={t('items.empty.message')}>
        <AddItemButton />
        <SplitRow style={styles.links}>
          <TextButton
            label={t('items.empty.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <TextButton
            label={t('items.empty.restore')}
            onPress={() => navigation.navigate('Backup', { startsRestore: true })}
          />
          <TextButton
            label={t('items.empty.link')}
            onPress={() => navigation.navigate('CloudSync', { startsLinking: true })}
          />
        </SplitRow>
      </StateMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: spacing.gutter },
});
