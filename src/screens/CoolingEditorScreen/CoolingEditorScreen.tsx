import { Formik } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { DiscardGuard } from '@/components/form/DiscardGuard';
import { PriceHeroField } from '@/components/form/PriceHeroField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { playSuccessHaptic } from '@/components/haptics';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { Screen } from '@/components/screen/Screen';
import { TopBar } from '@/components/screen/TopBar';
import { useReminderActions } from '@/hooks/useReminderActions';
import { useSettings } from '@/hooks/useSettings';
import { useToday } from '@/hooks/useToday';
import { useFormatters } from '@/i18n/LocaleProvider';
import type { ScreenProps } from '@/routes';
import { DeleteButton } from '@/screens/ItemEditorScreen/DeleteButton';
import { selectCoolingEntry } from '@/store/coolingSelectors';
import { addCoolingEntry } from '@/store/coolingThunks';
import { useAppStore } from '@/store/hooks';
import { saveEditedRecord } from '@/store/recordThunks';

import {
  buildEntrySchema,
  getEntryValues,
  getNewEntryValues,
  toEntryFields,
  type EntryFormValues,
} from './entryForm';
import { EntryFormFields } from './EntryFormFields';

export function CoolingEditorScreen({
  navigation,
  route,
}: ScreenProps<'CoolingEditor'>): ReactNode {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const { defaultCurrency } = useSettings();
  const { enableReminders } = useReminderActions();
  const today = useToday();
  const store = useAppStore();

  const { entryId = '', ...prefill } = route.params ?? {};
  // Read once: the user's changes are the differences from this version.
  const [entry] = useState(() => selectCoolingEntry(store.getState(), entryId) ?? null);
  const [initialValues] = useState(() =>
    entry ? getEntryValues(entry, locale) : getNewEntryValues(prefill, defaultCurrency, locale),
  );
  const context = { entry, locale, today };

  const [isDeleted, setIsDeleted] = useState(false);
  // In an effect, so that the discard guard is off by the time the screen is removed.
  useEffect(() => {
    if (isDeleted) navigation.popTo('Tabs', { screen: 'CoolingOff' });
  }, [isDeleted, navigation]);

  async function saveEntry(values: EntryFormValues): Promise<void> {
    const fields = toEntryFields(values, context);
    playSuccessHaptic();
    if (entry) {
      store.dispatch(saveEditedRecord(entry, fields));
      navigation.goBack();
      return;
    }
    store.dispatch(addCoolingEntry(fields));
    Keyboard.dismiss();
    // Awaited, so that the list reads the answer to the permission prompt when it gains focus.
    await enableReminders();
    navigation.popTo('Tabs', { screen: 'CoolingOff' });
  }

  if (entryId && !entry) return <MissingRecordScreen onBack={navigation.goBack} />;
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={buildEntrySchema(locale)}
      onSubmit={saveEntry}
    >
      <Screen
        topBar={
          <TopBar
            title={entry ? t('cooling.editor.editTitle') : t('cooling.editor.newTitle')}
            onClose={navigation.goBack}
          />
        }
        hero={<PriceHeroField autoFocus={initialValues.price === ''} />}
        footer={<SubmitButton />}
      >
        <EntryFormFields context={context} />
        {entry && (
          <DeleteButton
            record={entry}
            label={t('cooling.editor.delete')}
            confirmationMessage={t('cooling.editor.deleteMessage')}
            onDeleted={() => setIsDeleted(true)}
          />
        )}
        <DiscardGuard isEnabled={!isDeleted} />
      </Screen>
    </Formik>
  );
}
