import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { SplitRow } from '@/components/SplitRow';
import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/themes/ThemeContext';
import { sizes, spacing } from '@/themes/tokens';

interface RecordRowProps {
  title: string;
  note?: string | null;
  value?: string;
  onPress?(): void;
}

/** A use, an extra cost or a history entry. */
export function RecordRow({ title, note, value, onPress }: RecordRowProps): ReactNode {
  const styles = useStyles();
  const label = [title, value, note].filter(Boolean).join(', ');
  const content = (
    <>
      <SplitRow>
        <AppText variant="input">{title}</AppText>
        {value && (
          <AppText variant="label" color="onSurfaceMuted">
            {value}
          </AppText>
        )}
      </SplitRow>
      {!!note && (
        <AppText variant="caption" color="onSurfaceMuted" numberOfLines={3}>
          {note}
        </AppText>
      )}
    </>
  );
  return onPress ? (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    justifyContent: 'center',
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.surfaceMuted,
  },
}));
