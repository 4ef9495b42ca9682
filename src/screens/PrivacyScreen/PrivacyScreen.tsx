import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { Section } from '@/components/Section';
import type { ScreenProps } from '@/routes';

const TOPICS = ['device', 'sync', 'photos', 'tracking', 'control'] as const;

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      topBar={<TopBar title={t('privacy.title')} onBack={navigation.goBack} />}
      hero={
        <AppText variant="title" color="headline">
          {t('privacy.headline')}
        </AppText>
      }
    >
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`privacy.${topic}.title`)}>
          <AppText color="onSurfaceMuted">{t(`privacy.${topic}.text`)}</AppText>
        </Section>
      ))}
    </Screen>
  );
}
