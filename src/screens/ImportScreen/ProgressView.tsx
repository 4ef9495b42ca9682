import type { ReactNode } from 'react';

import { ProgressBar } from '@/components/ProgressBar';
import { Screen } from '@/components/screen/Screen';
import { StateMessage } from '@/components/StateMessage';

interface ProgressViewProps {
  topBar: ReactNode;
  title: string;
  ratio: number;
}

export function ProgressView({ topBar, title, ratio }: ProgressViewProps): ReactNode {
  return (
    <Screen topBar={topBar}>
      <StateMessage isLoading title={title}>
        <ProgressBar label={title} ratio={ratio} />
      </StateMessage>
    </Screen>
  );
}
