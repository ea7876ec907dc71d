import type { FieldValues } from 'react-hook-form';
import { Switch, View } from 'react-native';
import { ChoiceChips } from '@/components/ui/Chip';
import { OptionRow } from '@/components/ui/OptionRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { Option } from '@/domain/forms/fields';
import { useChoiceField, type FieldProps } from '@/hooks/forms/useChoiceField';
import { useTheme } from '@/hooks/useTheme';
import { FieldFrame } from './FieldFrame';

export interface ChoiceFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  options: readonly (Option<string> & { detail?: string })[];
}

export function ChipField<Values extends FieldValues, Output>({
  label,
  options,
  ...props
}: ChoiceFieldProps<Values, Output>) {
  const { frameRef, errorMessage, ...choice } = useChoiceField(props);
  return (
    <FieldFrame ref={frameRef} hint={props.hint} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label} className="-my-1 flex-row flex-wrap gap-x-2">
        <ChoiceChips variant="inset" options={options} {...choice} />
      </View>
    </FieldFrame>
  );
}

export function SegmentedField<Values extends FieldValues, Output>({
  label,
  options,
  ...props
}: ChoiceFieldProps<Values, Output>) {
  const { frameRef, errorMessage, ...choice } = useChoiceField(props);
  return (
    <FieldFrame ref={frameRef} hint={props.hint} errorMessage={errorMessage}>
      <SegmentedControl label={label} options={options} {...choice} />
    </FieldFrame>
  );
}

export function RadioField<Values extends FieldValues, Output>({
  label,
  options,
  ...props
}: ChoiceFieldProps<Values, Output>) {
  const { frameRef, errorMessage, value, onChange, isDisabled } = useChoiceField(props);
  return (
    <FieldFrame ref={frameRef} label={label} hint={props.hint} errorMessage={errorMessage}>
      <View role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <OptionRow
            key={option.value}
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function SwitchField<Values extends FieldValues, Output>({
  label,
  hint,
  ...props
}: FieldProps<Values, Output>) {
  const { palette } = useTheme();
  const { value, onChange, isDisabled } = useChoiceField(props);
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="bodyMedium">{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        trackColor={{ false: palette.border, true: palette.chart }}
        thumbColor={palette['on-summary']}
      />
    </View>
  );
}
