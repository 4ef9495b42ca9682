import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Icon } from '@/components/Icon';
import { OutlinedCard } from '@/components/OutlinedCard';
import { spacing } from '@/themes/tokens';

export interface Answer {
  label: string;
  isSelected: boolean;
  onPress(): void;
}

interface QuestionCardProps {
  title: string;
  hint?: string;
  answers: readonly Answer[];
}

export function QuestionCard({ title, hint, answers }: QuestionCardProps): ReactNode {
  const isAnswered = answers.some(({ isSelected }) => isSelected);
  return (
    <OutlinedCard role="radiogroup" aria-label={title}>
      <View style={styles.heading}>
        <Icon
          name={isAnswered ? 'check-circle' : 'help-circle-outline'}
          color={isAnswered ? 'success' : 'warning'}
        />
        <View style={styles.text}>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
          {hint && (
            <AppText variant="caption" color="onSurfaceMuted">
              {hint}
            </AppText>
          )}
        </View>
      </View>
      <ChipRow>
        {answers.map((answer, index) => (
          <Chip key={index} role="radio" {...answer} />
        ))}
      </ChipRow>
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
});
