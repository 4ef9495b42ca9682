import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LogUseButtonProps {
  itemName: string;
  isUsedToday: boolean;
  onPress(): void;
}

export function LogUseButton({ itemName, isUsedToday, onPress }: LogUseButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      label={t('itemRow.logUse', { name: itemName })}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="strong" color="primary">
        +1
      </AppText>
      {isUsedToday && (
        <View style={styles.checkMark}>
          <Icon name="check-bold" color="onPrimary" size={11} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.primaryMuted,
  },
  checkMark: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.success,
  },
}));
