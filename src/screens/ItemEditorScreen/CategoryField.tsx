import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { Field } from '@/components/form/Field';
import { InputBox } from '@/components/form/InputBox';
import { useFormField } from '@/components/form/useFormField';
import { SUGGESTED_CATEGORIES } from '@/domain/categories';
import { useAppSelector } from '@/store/hooks';
import { selectCategories } from '@/store/itemSelectors';

export function CategoryField(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue, error } = useFormField('category');
  const categoriesInUse = useAppSelector(selectCategories);
  const [initialCategory] = useState(value);
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = SUGGESTED_CATEGORIES.map((category) => t(`categories.${category}`));
  const categories = [...new Set([initialCategory, ...categoriesInUse, ...suggestions])].filter(
    Boolean,
  );

  function chooseCategory(category: string, startsTyping: boolean): void {
    setValue(category);
    setIsTyping(startsTyping);
  }

  return (
    <Field label={t('editor.category')} error={error}>
      <ChipRow isScrollable>
        <Chip
          label={t('editor.newCategory')}
          accessibilityLabel={t('editor.newCategoryLabel')}
          icon="plus"
          isSelected={isTyping}
          onPress={() => chooseCategory('', !isTyping)}
        />
        {categories.map((category) => (
          <Chip
            key={category}
            label={category}
            role="radio"
            isSelected={category === value}
            onPress={() => chooseCategory(category === value ? '' : category, false)}
          />
        ))}
      </ChipRow>
      {isTyping && (
        <InputBox
          label={t('editor.categoryName')}
          placeholder={t('editor.categoryName')}
          value={value}
          onChangeText={setValue}
          isInvalid={!!error}
          autoFocus
        />
      )}
    </Field>
  );
}
