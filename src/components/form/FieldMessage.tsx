import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldMessageProps {
  error?: string;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactNode {
  useAnnouncement(error);
  if (error) {
    return (
      <View style={styles.error}>
        <Icon name="alert-circle-outline" color="danger" size={17} />
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      </View>
    );
  }
  if (!hint) return null;
  return (
    <AppText variant="caption" color="onSurfaceMuted">
      {hint}
    </AppText>
  );
}

const styles = StyleSheet.create({ error: { flexDirection: 'row', gap: 6 } });
