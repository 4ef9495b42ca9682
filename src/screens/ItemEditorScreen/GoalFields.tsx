import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Columns } from '@/components/Columns';
import { AmountField } from '@/components/form/AmountField';
import { FieldMessage } from '@/components/form/FieldMessage';
import { TextField } from '@/components/form/TextField';
import { SplitRow } from '@/components/SplitRow';
import { TextButton } from '@/components/TextButton';
import { LIMITS } from '@/domain/limits';
import { divideAmount } from '@/domain/money';
import { useFormatters } from '@/i18n/LocaleProvider';

import {
  getFormGoalTarget,
  getFormNetCost,
  type ItemFormContext,
  type ItemFormValues,
} from './itemForm';

export function GoalFields({ context }: { context: ItemFormContext }): ReactNode {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { values, setValues } = useFormikContext<ItemFormValues>();
  const { trackingMode: mode, goalKind, currency } = values;
  const target = getFormGoalTarget(values, context);
  const netCost = getFormNetCost(values, context);
  const hint =
    target && target <= LIMITS.count && netCost
      ? t(`editor.goal.${mode}.result`, {
          count: target,
          cost: formatUnitCost(divideAmount(netCost, target), currency),
        })
      : undefined;

  function switchGoalKind(): void {
    void setValues(
      goalKind === 'count'
        ? { ...values, goalKind: 'cost', goal: '' }
        : { ...values, goalKind: 'count', goal: String(target ?? '') },
    );
  }

  return (
    <View style={styles.container}>
      <Columns>
        {goalKind === 'count' ? (
          <TextField
            name="goal"
            label={t(`editor.goal.${mode}.count`)}
            placeholder={t('common.optional')}
            inputMode="numeric"
          />
        ) : (
          <AmountField
            name="goal"
            label={t(`editor.goal.${mode}.cost`)}
            placeholder={t('common.optional')}
            currency={currency}
            autoFocus
          />
        )}
        <TextField
          name="initialUsageCount"
          label={t('editor.initialUsageCount')}
          placeholder={t('common.optional')}
          inputMode="numeric"
        />
      </Columns>
      <FieldMessage hint={hint} />
      <SplitRow>
        <TextButton
          label={
            goalKind === 'count' ? t('editor.goal.switchToCost') : t('editor.goal.switchToCount')
          }
          icon="swap-horizontal"
          onPress={switchGoalKind}
        />
      </SplitRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 6, marginBottom: -10 } });
