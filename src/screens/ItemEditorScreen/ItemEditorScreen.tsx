import { Formik } from 'formik';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { PriceHeroField } from '@/components/form/PriceHeroField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { playSuccessHaptic } from '@/components/haptics';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { getDateRange } from '@/domain/dates';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectExtraCosts, selectItem, selectUsageRecords } from '@/store/itemSelectors';
import { addItem } from '@/store/itemThunks';
import { preferencesChanged } from '@/store/preferencesSlice';
import { saveEditedRecord } from '@/store/recordThunks';

import { DeleteButton } from './DeleteButton';
import { buildItemSchema, getInitialValues, toItemFields, type ItemFormValues } from './itemForm';
import { ItemFormFields } from './ItemFormFields';

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { defaultCurrency } = useSettings();
  const today = useToday();
  const store = useAppStore();

  const itemId = route.params?.itemId ?? '';
  // Read once: the user's changes are the differences from this version.
  const [item] = useState(() => selectItem(store.getState(), itemId) ?? null);
  const extraCosts = useAppSelector((state) => selectExtraCosts(state, itemId));
  const usageRecords = useAppSelector((state) => selectUsageRecords(state, itemId));
  const context = useMemo(
    () => ({ item, extraCosts, usageRange: getDateRange(usageRecords), locale, today }),
    [item, extraCosts, usageRecords, locale, today],
  );
  const [initialValues] = useState(() => getInitialValues(context, defaultCurrency));

  const [isDeleted, setIsDeleted] = useState(false);
  // In an effect, so that the discard guard is off by the time the screen is removed.
  useEffect(() => {
    if (isDeleted) navigation.popToTop();
  }, [isDeleted, navigation]);

  function saveItem(values: ItemFormValues): void {
    const fields = toItemFields(values, context);
    if (item) {
      store.dispatch(saveEditedRecord(item, fields));
    } else {
      store.dispatch(addItem(fields));
    }
    store.dispatch(preferencesChanged({ selectedCurrency: fields.currency }));
    playSuccessHaptic();
    navigation.goBack();
  }

  if (itemId && !item) return <MissingRecordScreen onBack={navigation.goBack} />;
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={buildItemSchema(context)}
      onSubmit={saveItem}
    >
      <Screen
        topBar={
          <TopBar
            title={item ? t('editor.editTitle') : t('editor.newTitle')}
            onClose={navigation.goBack}
          />
        }
        hero={<PriceHeroField autoFocus={!item} />}
        footer={<SubmitButton />}
      >
        <ItemFormFields context={context} />
        {item && (
          <DeleteButton
            record={item}
            label={t('editor.delete')}
            confirmationMessage={t('editor.deleteMessage')}
            onDeleted={() => setIsDeleted(true)}
          />
        )}
        <DiscardGuard isEnabled={!isDeleted} />
      </Screen>
    </Formik>
  );
}
