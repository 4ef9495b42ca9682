import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { createStyles, useTheme } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StateMessageProps {
  title: string;
  message?: string;
  icon?: IconName;
  isLoading?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, loading or error state. */
export function StateMessage({
  title,
  message,
  icon,
  isLoading,
  children,
}: StateMessageProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {(icon || isLoading) && (
        <View aria-hidden style={styles.iconCircle}>
          {isLoading && <ActivityIndicator color={colors.primary} />}
          {icon && !isLoading && <Icon name={icon} color="primary" size={32} />}
        </View>
      )}
      <AppText variant="subtitle" role="heading" align="center">
        {title}
      </AppText>
      {message && (
        <AppText color="onSurfaceMuted" align="center">
          {message}
        </AppText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: 10,
    paddingVertical: spacing.lg,
  },
  iconCircle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.primaryMuted,
  },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
