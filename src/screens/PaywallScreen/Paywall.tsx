import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { useHasPlus } from '@/hooks/useEntitlement';

import { CurrentPlan } from './CurrentPlan';
import { FeatureList } from './FeatureList';
import { Offer } from './Offer';

export function Paywall(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPlus = useHasPlus();
  return (
    <Screen
      topBar={<TopBar onClose={navigation.goBack} />}
      hero={
        <>
          <AppText variant="title" color="headline" role="heading">
            {t('plus.title')}
          </AppText>
          <FeatureList />
        </>
      }
    >
      {hasPlus ? <CurrentPlan /> : <Offer />}
    </Screen>
  );
}
