import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Figure } from '@/components/Figure';
import { NavyCard } from '@/components/NavyCard';
import { formatCode } from '@/sync/codes';
import { useTheme } from '@/themes/ThemeContext';

/** Two groups of four characters. */
const LINE_PATTERN = /.{1,8}/g;

/** Shows a spinner while `code` is undefined. */
export function CodeCard({ code }: { code: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Spaced, so that a screen reader spells the code out.
  const label = code
    ? t('sync.code.label', { characters: [...code].join(' ') })
    : t('sync.code.loading');
  return (
    <NavyCard accessible role="img" aria-label={label} style={styles.card}>
      {!code && <ActivityIndicator aria-hidden color={colors.onCard} />}
      {code?.match(LINE_PATTERN)?.map((line, index) => (
        <Figure key={index} text={formatCode(line)} variant="title" color="onCard" align="center" />
      ))}
    </NavyCard>
  );
}

const styles = StyleSheet.create({ card: { justifyContent: 'center', minHeight: 96 } });
