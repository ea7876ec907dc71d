import { View } from 'react-native';
import type { ChoiceProps } from './Chip';
import { OptionRow } from './OptionRow';
import { Sheet, type SheetProps } from './Sheet';

export function OptionSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & Omit<SheetProps, 'children'>) {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}
