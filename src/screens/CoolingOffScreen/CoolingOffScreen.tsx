import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Screen } from '@/components/screen/Screen';
import { TabHeading } from '@/components/screen/TabHeading';
import { selectCoolingEntries } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

import { CoolingList } from './CoolingList';
import { NothingOnHold } from './NothingOnHold';

export function CoolingOffScreen(): ReactNode {
  const { t } = useTranslation();
  const hasEntries = useAppSelector((state) => selectCoolingEntries(state).length > 0);
  if (hasEntries) return <CoolingList />;
  return (
    <Screen
      isTabRoot
      hero={
        <>
          <TabHeading title={t('tabs.coolingOff')} />
          <AppText color="onGradient">{t('cooling.empty.tagline')}</AppText>
        </>
      }
    >
      <NothingOnHold />
    </Screen>
  );
}
