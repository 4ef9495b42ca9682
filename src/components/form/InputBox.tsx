import { useContext, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useNativeComponents } from '@/services/ServicesContext';
import { useTypeStyle } from '@/themes/LayoutContext';
import { useTheme } from '@/themes/ThemeContext';

import { IsInSheetContext } from '../sheet/SheetProvider';
import { useInputStyles } from './useInputStyles';

export interface InputBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** What a screen reader announces. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  trailingButton?: ReactNode;
}

export function InputBox({
  label,
  isInvalid = false,
  leading,
  trailing,
  trailingButton,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const { style, maxFontSizeMultiplier } = useTypeStyle('input');
  const { SheetTextInput } = useNativeComponents();
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        !!trailingButton && styles.withTrailingButton,
      ]}
    >
      {leading}
      <Input
        aria-label={label}
        placeholderTextColor={colors.onSurfaceMuted}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // Without `lineHeight`, which shifts an input's text off centre on iOS.
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          { fontFamily: style.fontFamily, fontSize: style.fontSize },
        ]}
        {...inputProps}
      />
      {trailing}
      {trailingButton}
    </View>
  );
}
