import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { CURRENCIES } from '@/constants/currencies';
import type { Currency } from '@/lib/api/types';
import { TextField, type TextFieldProps } from './TextField';

export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="decimal" autoCorrect={false} {...props} />;
}

// The decimal keypad has no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function SignedNumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField keyboardType={SIGNED_KEYBOARD_TYPE} autoCorrect={false} {...props} />;
}

/** Focus selects the whole amount, because an edit between grouped digits breaks their grouping. */
export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: TextFieldProps<Values, Output> & { currency: Currency }) {
  return (
    <NumberField
      prefix={CURRENCIES[currency].prefix.trim()}
      isAmount
      selectTextOnFocus
      {...props}
    />
  );
}
