import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TopBar } from '@/components/screen/TopBar';
import type { ScreenProps } from '@/routes';

import { FilePrompt } from './FilePrompt';
import { ImportFlow } from './ImportFlow';
import { ProgressView } from './ProgressView';
import { useCsvFile } from './useCsvFile';

export function ImportScreen({ navigation }: ScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation();
  const { state, pickFile } = useCsvFile();

  if (state.status === 'read') {
    return (
      <ImportFlow
        key={state.file.key}
        file={state.file}
        onPickFile={pickFile}
        onBack={navigation.goBack}
        onFinish={() => navigation.popTo('Tabs', { screen: 'Items' })}
      />
    );
  }
  const topBar = <TopBar title={t('import.title')} onBack={navigation.goBack} />;
  if (state.status === 'reading') {
    return <ProgressView topBar={topBar} title={t('import.start.reading')} ratio={0} />;
  }
  const failure = state.status === 'failed' ? state.failure : null;
  return <FilePrompt topBar={topBar} failure={failure} onPickFile={pickFile} />;
}
