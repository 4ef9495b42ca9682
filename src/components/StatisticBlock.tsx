import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { Figure } from './Figure';

export interface Statistic {
  label: string;
  value: string;
}

interface StatisticBlockProps extends Statistic {
  isOnNavyCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A figure under its label, read by a screen reader as one phrase. */
export function StatisticBlock({
  label,
  value,
  isOnNavyCard = false,
  style,
}: StatisticBlockProps): ReactNode {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
      <AppText variant="caption" color={isOnNavyCard ? 'onCardMuted' : 'onSurfaceMuted'}>
        {label}
      </AppText>
      <Figure text={value} variant="amountMedium" color={isOnNavyCard ? 'onCard' : 'onSurface'} />
    </View>
  );
}
