import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { InputBox } from './form/InputBox';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  query: string;
  onChange(query: string): void;
  autoFocus?: boolean;
  /** Makes the clear button permanent, and is called after it clears the query. */
  onClose?(): void;
}

export function SearchField({
  label,
  query,
  onChange,
  autoFocus,
  onClose,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();

  function clearQuery(): void {
    onChange('');
    onClose?.();
  }

  return (
    <InputBox
      label={label}
      placeholder={label}
      value={query}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCorrect={false}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="magnify" color="onSurfaceMuted" />}
      trailingButton={
        (query !== '' || onClose) && (
          <IconButton
            label={t('common.clearSearch')}
            icon="close"
            variant="plain"
            onPress={clearQuery}
          />
        )
      }
    />
  );
}
