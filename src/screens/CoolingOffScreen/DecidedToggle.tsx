import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/i18n/LocaleProvider';
import { spacing } from '@/themes/tokens';

interface DecidedToggleProps {
  entryCount: number;
  isExpanded: boolean;
  onPress(): void;
}

/** The title of the Decided group, which shows and hides its rows. */
export function DecidedToggle({ entryCount, isExpanded, onPress }: DecidedToggleProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const title = t('cooling.groups.decided');
  const countText = formatNumber(entryCount);
  return (
    <Touchable
      label={`${title}, ${countText}`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="label" color="onSurfaceMuted">
        {countText}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="onSurfaceMuted" size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  title: { flex: 1 },
});
