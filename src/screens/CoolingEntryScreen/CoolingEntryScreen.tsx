import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Figure } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { Section } from '@/components/Section';
import { UnitCostScenarios } from '@/components/UnitCostScenarios';
import { isDecision } from '@/domain/coolingOff';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { selectCoolingEntry } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

import { DecisionSection } from './DecisionSection';
import { EntryLinks } from './EntryLinks';
import { WaitSection } from './WaitSection';

const EXAMPLE_USAGE_COUNTS = [10, 30, 100];

export function CoolingEntryScreen({ navigation, route }: ScreenProps<'CoolingEntry'>): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatters();
  const { entryId } = route.params;
  const entry = useAppSelector((state) => selectCoolingEntry(state, entryId));
  if (!entry) return <MissingRecordScreen onBack={navigation.goBack} />;

  return (
    <Screen
      key={entryId}
      topBar={
        <TopBar onBack={navigation.goBack}>
          <IconButton
            label={t('detail.edit')}
            icon="pencil-outline"
            onPress={() => navigation.navigate('CoolingEditor', { entryId })}
          />
        </TopBar>
      }
      hero={
        <View>
          <AppText variant="subtitle" role="heading">
            {entry.name}
          </AppText>
          <Figure text={formatAmount(entry.price, entry.currency)} />
          <AppText variant="label" color="onGradient">
            {t('cooling.detail.added', { date: formatDate(entry.addedAt) })}
          </AppText>
        </View>
      }
    >
      {isDecision(entry.state) ? (
        <DecisionSection entry={entry} decision={entry.state} />
      ) : (
        <WaitSection entry={entry} />
      )}
      {entry.reason && (
        <Section title={t('cooling.editor.reason')}>
          <AppText selectable>{entry.reason}</AppText>
        </Section>
      )}
      {!isDecision(entry.state) && (
        <UnitCostScenarios
          title={t('cooling.detail.ifBought')}
          price={entry.price}
          currency={entry.currency}
          mode="use"
          counts={EXAMPLE_USAGE_COUNTS}
        />
      )}
      <EntryLinks entry={entry} />
    </Screen>
  );
}
