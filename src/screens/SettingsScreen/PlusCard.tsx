import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { NavyCard } from '@/components/NavyCard';
import { Touchable } from '@/components/Touchable';
import { useHasPlus } from '@/hooks/useEntitlement';
import { usePlanSummary } from '@/hooks/usePlanSummary';
import { useLayout } from '@/themes/LayoutContext';
import { spacing } from '@/themes/tokens';

export function PlusCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasLargeText } = useLayout();
  const hasPlus = useHasPlus();
  const title = t('plus.title');
  const description = usePlanSummary() ?? t('plus.pitch');

  return (
    <Touchable label={`${title}, ${description}`} onPress={() => navigation.navigate('Paywall')}>
      <NavyCard style={styles.card}>
        {hasPlus && !hasLargeText && <Icon name="check-decagram" color="cardAccent" size={28} />}
        <View style={styles.text}>
          <AppText variant="strong" color="onCard">
            {title}
          </AppText>
          <AppText variant="caption" color="onCardMuted">
            {description}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onCard" size={22} />
      </NavyCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
