import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { StateMessage } from '@/components/StateMessage';
import { TextButton } from '@/components/TextButton';

export function NothingOnHold(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateMessage
      icon="timer-sand"
      title={t('cooling.empty.title')}
      message={t('cooling.empty.message')}
    >
      <Button
        label={t('cooling.empty.add')}
        icon="plus"
        onPress={() => navigation.navigate('CoolingEditor')}
      />
      <TextButton
        label={t('cooling.empty.calculator')}
        icon="calculator-variant-outline"
        onPress={() => navigation.navigate('Calculator')}
      />
    </StateMessage>
  );
}
