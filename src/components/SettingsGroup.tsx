import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';

interface SettingsGroupProps {
  title?: string;
  children: ReactNode;
}

/** An outlined group of rows with dividers between them. */
export function SettingsGroup({ title, children }: SettingsGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title && (
        <AppText variant="overline" color="onSurfaceMuted" role="heading">
          {title}
        </AppText>
      )}
      <View style={styles.rows}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  rows: {
    overflow: 'hidden',
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  divider: { height: 1, backgroundColor: colors.surfaceMuted },
}));
