import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Figure } from '../Figure';

interface HeroFigureProps {
  label: string;
  figure: string;
  caption?: string;
}

/** The header's one large figure, read by a screen reader as one sentence. */
export function HeroFigure({ label, figure, caption }: HeroFigureProps): ReactNode {
  return (
    <View accessible role="group" aria-label={[label, figure, caption].filter(Boolean).join(', ')}>
      <AppText variant="label">{label}</AppText>
      <Figure text={figure} />
      {caption && (
        <AppText variant="label" color="onGradient">
          {caption}
        </AppText>
      )}
    </View>
  );
}
