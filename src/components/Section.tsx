import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes } from '@/themes/tokens';

import { AppText } from './AppText';
import { SplitRow } from './SplitRow';

interface SectionProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactNode {
  return (
    <View>
      <SplitRow style={styles.header}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {accessory}
      </SplitRow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { paddingVertical: 10 },
});
