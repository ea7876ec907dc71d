import type { FieldValues } from 'react-hook-form';
import { CURRENCIES } from '@/constants/currencies';
import { normalizeAmountInput } from '@/domain/forms/fields';
import type { Currency } from '@/lib/api/types';
import { TextField, type TextFieldProps } from './TextField';

export function NumberField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="decimal" autoCorrect={false} {...props} />;
}

export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...props
}: TextFieldProps<Values, Output> & { currency: Currency }) {
  return (
    <NumberField
      prefix={CURRENCIES[currency].prefix.trim()}
      formatOnBlur={normalizeAmountInput}
      {...props}
    />
  );
}
