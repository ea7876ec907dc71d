import { useController, type FieldValues } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { CURRENCIES } from '@/constants/currencies';
import { normalizeAmountInput } from '@/domain/forms/fields';
import { useAmountEdit } from '@/hooks/forms/useAmountEdit';
import type { FieldProps } from '@/hooks/forms/useChoiceField';
import { useTheme } from '@/hooks/useTheme';
import type { Currency } from '@/lib/api/types';

const PLACEHOLDER = '0.00';

interface LargeAmountFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  currency: Currency;
  autoFocus?: boolean;
}

/** The centred amount that leads a sheet. */
export function LargeAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  currency,
  autoFocus,
}: LargeAmountFieldProps<Values, Output>) {
  const { palette } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, disabled } = field;
  const applyAmountEdit = useAmountEdit(value);

  return (
    <View className="items-center">
      <View className="-mr-6 max-w-full flex-row items-center gap-1.5">
        <Text variant="display" color="muted" allowFontScaling={false}>
          {CURRENCIES[currency].prefix.trim()}
        </Text>
        <View className="h-14 min-w-11 shrink">
          {/* This hidden copy gives the input the width of its text. */}
          <Text
            aria-hidden
            variant="display"
            allowFontScaling={false}
            numberOfLines={1}
            className="pr-6 opacity-0"
          >
            {value || PLACEHOLDER}
          </Text>
          <TextInput
            ref={ref}
            aria-label={label}
            value={value}
            readOnly={disabled}
            onChangeText={(text) => onChange(applyAmountEdit(text))}
            onBlur={() => onChange(normalizeAmountInput(value))}
            autoFocus={autoFocus}
            inputMode="decimal"
            enterKeyHint="done"
            placeholder={PLACEHOLDER}
            placeholderTextColor={palette.muted}
            cursorColor={palette.primary}
            allowFontScaling={false}
            className="absolute h-full w-full p-0 font-heading text-[32px] text-foreground outline-none"
          />
        </View>
      </View>
      {fieldState.error && (
        <Text role="alert" variant="caption" color="negative">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
