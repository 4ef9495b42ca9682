import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/form/Field';
import { InputBox } from '@/components/form/InputBox';
import { useFormField } from '@/components/form/useFormField';
import { spacing } from '@/themes/tokens';

import { IconPicker } from './IconPicker';
import { PhotoButton } from './PhotoButton';

export function NameField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField('name');
  return (
    <Field label={t('common.name')} error={error}>
      <View style={styles.row}>
        <IconPicker />
        <View style={styles.input}>
          <InputBox
            label={t('common.name')}
            placeholder={t('editor.namePlaceholder')}
            value={value}
            onChangeText={setValue}
            isInvalid={!!error}
          />
        </View>
        <PhotoButton />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  input: { flex: 1 },
});
