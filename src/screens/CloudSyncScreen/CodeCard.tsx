import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { NavyCard } from '@/components/NavyCard';
import { useFittedWidth } from '@/components/useFittedWidth';
import { formatCode } from '@/sync/codes';
import { useTheme } from '@/themes/ThemeContext';

/** Two groups of four characters. */
const LINE_PATTERN = /.{1,8}/g;
/** A line with two extra characters, which stand for its letter spacing. */
const WIDEST_LINE = '0000-000000';

/** Shows a spinner while `code` is undefined. */
export function CodeCard({ code }: { code: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { shrinkFactor, onLayout } = useFittedWidth(WIDEST_LINE, 'title');
  // Spaced, so that a screen reader spells the code out.
  const label = code
    ? t('sync.code.label', { characters: [...code].join(' ') })
    : t('sync.code.loading');
  return (
    <NavyCard accessible role="img" aria-label={label} style={styles.card}>
      <View onLayout={onLayout}>
        {!code && <ActivityIndicator aria-hidden color={colors.onCard} />}
        {code?.match(LINE_PATTERN)?.map((line, index) => (
          <AppText
            key={index}
            variant="title"
            color="onCard"
            align="center"
            shrinkFactor={shrinkFactor}
            style={styles.line}
          >
            {formatCode(line)}
          </AppText>
        ))}
      </View>
    </NavyCard>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center', minHeight: 96 },
  line: { letterSpacing: 2.5 },
});
