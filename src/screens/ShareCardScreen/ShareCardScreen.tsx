import type { ReactNode } from 'react';

import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { useItemSummary } from '@/hooks/useItemSummaries';
import type { ScreenProps } from '@/routes';

import { SharePreview } from './SharePreview';

export function ShareCardScreen({ navigation, route }: ScreenProps<'ShareCard'>): ReactNode {
  const summary = useItemSummary(route.params.itemId);
  if (!summary) return <MissingRecordScreen onBack={navigation.goBack} />;
  return <SharePreview summary={summary} onBack={navigation.goBack} />;
}
