import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

export function BackupHeading({ label, title }: { label?: string; title: string }): ReactNode {
  return (
    <View accessible role="heading" aria-label={label ? `${label}, ${title}` : title}>
      {label && <AppText variant="label">{label}</AppText>}
      <AppText variant="title" color="headline">
        {title}
      </AppText>
    </View>
  );
}
