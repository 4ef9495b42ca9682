import type { ReactNode } from 'react';

import type { IconName } from '../Icon';
import { SettingsGroup } from '../SettingsGroup';
import { SettingsRow } from '../SettingsRow';
import { Sheet } from './Sheet';

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onSelect(value: Value): void;
  /** Also called after `onSelect`. */
  onClose(): void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  value,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <SettingsGroup>
        {choices.map(({ value: choiceValue, ...rowProps }) => (
          <SettingsRow
            key={rowProps.label}
            {...rowProps}
            role="radio"
            isChecked={choiceValue === value}
            onPress={() => {
              onClose();
              onSelect(choiceValue);
            }}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
