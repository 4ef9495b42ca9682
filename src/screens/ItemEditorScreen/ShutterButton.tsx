import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

export const SHUTTER_SIZE = 76;

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress(): void;
}

export function ShutterButton({ isDisabled, onPress }: ShutterButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={t('photo.camera.shutter')}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={styles.disc} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  ring: {
    alignSelf: 'center',
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  disc: { flex: 1, borderRadius: radii.full, backgroundColor: colors.primary },
  disabled: { opacity: 0.36 },
}));
