import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { FieldMessage, type FieldMessageProps } from './FieldMessage';

interface FieldProps extends FieldMessageProps {
  label: string;
  children: ReactNode;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, error, hint, children }: FieldProps): ReactNode {
  return (
    <View style={styles.field}>
      <AppText variant="label" color="onSurfaceMuted">
        {label}
      </AppText>
      {children}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
