import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/themes/colors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel = label,
  icon,
  color = 'primary',
}: TextButtonProps): ReactNode {
  return (
    <Touchable label={accessibilityLabel} onPress={onPress} style={styles.button}>
      {icon && <Icon name={icon} color={color} size={18} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
  },
});
