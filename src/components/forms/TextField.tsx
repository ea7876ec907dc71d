import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { MAX_FONT_SCALE, Text } from '@/components/ui/Text';
import { normalizeAmountInput } from '@/domain/forms/fields';
import { useAmountEdit } from '@/hooks/forms/useAmountEdit';
import type { FieldProps } from '@/hooks/forms/useChoiceField';
import { useTheme } from '@/hooks/useTheme';
import { FieldFrame, getInputBoxClass } from './FieldFrame';

export interface TextFieldProps<Values extends FieldValues, Output>
  extends
    FieldProps<Values, Output>,
    Pick<
      TextInputProps,
      | 'autoCapitalize'
      | 'autoComplete'
      | 'autoCorrect'
      | 'autoFocus'
      | 'inputMode'
      | 'keyboardType'
      | 'multiline'
      | 'placeholder'
      | 'selectTextOnFocus'
    > {
  prefix?: string;
  suffix?: string;
  /** The last text field's return key closes the keyboard; the others move the focus on. */
  isLast?: boolean;
  /** An amount's digits are grouped on blur. */
  isAmount?: boolean;
}

const NEXT_KEY_PROPS: TextInputProps = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};
const DONE_KEY_PROPS: TextInputProps = { enterKeyHint: 'done' };

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  prefix,
  suffix,
  isLast,
  isAmount,
  onEdit,
  selectTextOnFocus,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const { palette } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur, disabled } = field;
  const applyAmountEdit = useAmountEdit(value);
  const [isFocused, setIsFocused] = useState(false);
  const errorMessage = fieldState.error?.message;

  function handleChange(text: string): void {
    onChange(isAmount ? applyAmountEdit(text) : text);
    onEdit?.();
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (isAmount) onChange(normalizeAmountInput(value));
    onBlur();
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View className={getInputBoxClass(errorMessage, isFocused)}>
        {prefix ? <Text color="muted">{prefix}</Text> : null}
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          readOnly={disabled}
          onChangeText={handleChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          // Off for an empty or focused field, so that a deferred selection cannot cover new text.
          selectTextOnFocus={selectTextOnFocus && value !== '' && !isFocused}
          placeholderTextColor={palette.muted}
          cursorColor={palette.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-0 font-regular text-[16px] text-foreground outline-none ${inputProps.multiline ? 'min-h-28 py-3' : 'min-h-[46px] py-0'}`}
          {...(!inputProps.multiline && (isLast ? DONE_KEY_PROPS : NEXT_KEY_PROPS))}
          {...inputProps}
        />
        {suffix ? <Text color="muted">{suffix}</Text> : null}
      </View>
    </FieldFrame>
  );
}
