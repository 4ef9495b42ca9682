import type { ReactNode } from 'react';

import { createStyles } from '@/themes/ThemeContext';
import { radii } from '@/themes/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress(): void;
  /** `glass` sits on the header gradient, `muted` and `plain` on a panel. */
  variant?: 'glass' | 'muted' | 'plain';
}

export function IconButton({
  label,
  icon,
  onPress,
  variant = 'glass',
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, styles[variant]]}>
      <Icon name={icon} size={22} color={variant === 'plain' ? 'onSurfaceMuted' : 'onSurface'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  glass: { backgroundColor: colors.glass, borderWidth: 1, borderColor: colors.glassBorder },
  muted: { backgroundColor: colors.surfaceMuted },
  plain: {},
}));
