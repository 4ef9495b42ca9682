import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/themes/tokens';

import { AppText } from '../AppText';
import { SplitRow } from '../SplitRow';

interface TabHeadingProps {
  title: string;
  /** Shown opposite the title. */
  children?: ReactNode;
}

/** The large title that opens a tab's header. */
export function TabHeading({ title, children }: TabHeadingProps): ReactNode {
  return (
    <SplitRow style={styles.heading}>
      <AppText variant="title" color="headline" role="heading">
        {title}
      </AppText>
      {children}
    </SplitRow>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touchTarget, marginTop: spacing.sm },
});
