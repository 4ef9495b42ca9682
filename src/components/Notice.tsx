import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/themes/ThemeContext';
import { radii, spacing } from '@/themes/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS, type Tone } from './tones';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'information-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
}

export function Notice({ message, tone = 'neutral', action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={TONE_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <AppText variant="label" color={foreground} role={tone === 'danger' ? 'alert' : undefined}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText
              variant="labelStrong"
              color={tone === 'neutral' ? 'primary' : foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.input,
  },
  content: { flex: 1, alignItems: 'flex-start' },
  action: { justifyContent: 'center', maxWidth: '100%', marginBottom: -10 },
  actionLabel: { textDecorationLine: 'underline' },
});
