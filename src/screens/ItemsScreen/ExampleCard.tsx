import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { SplitRow } from '@/components/SplitRow';
import { getCurrencyDecimals } from '@/domain/currencies';
import { divideAmount } from '@/domain/money';
import { useSettings } from '@/hooks/useSettings';
import { useFormatters } from '@/i18n/LocaleProvider';
import { createStyles, useTheme } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

const CURVE = 'M2 6 C 70 72, 120 92, 262 98';
const EXAMPLE_USAGE_COUNT = 56;

/** The illustration of the empty list: a coat whose cost falls with use. */
export function ExampleCard(): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatUnitCost } = useFormatters();
  const { defaultCurrency } = useSettings();
  const { colors } = useTheme();
  const styles = useStyles();
  const price = getCurrencyDecimals(defaultCurrency) === 0 ? '42000' : '420';
  const cost = formatUnitCost(divideAmount(price, EXAMPLE_USAGE_COUNT), defaultCurrency);
  return (
    <View style={styles.card}>
      <SplitRow>
        <AppText variant="caption" color="onSurfaceMuted">
          {t('items.empty.example', { price: formatAmount(price, defaultCurrency) })}
        </AppText>
        <AppText variant="amountSmall">{t('units.use.cost', { cost })}</AppText>
      </SplitRow>
      <Svg width="100%" height={118} viewBox="0 0 270 122">
        <Path d={`${CURVE} V122 H2 Z`} fill={colors.primary} fillOpacity={0.09} />
        <Path
          d={CURVE}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        <Circle
          cx={262}
          cy={98}
          r={5.5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    alignSelf: 'center',
    gap: spacing.sm,
    width: '88%',
    maxWidth: 320,
    marginTop: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.group,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 12px 26px ${colors.shadow}`,
    transform: [{ rotate: '-3deg' }],
  },
}));
