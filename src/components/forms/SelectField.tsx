import { Picker } from '@react-native-picker/picker';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { FieldValues } from 'react-hook-form';
import { Platform, Pressable, View, type TextStyle } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { FONTS } from '@/constants/theme';
import { useChoiceField } from '@/hooks/forms/useChoiceField';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useTheme } from '@/hooks/useTheme';
import type { ChoiceFieldProps } from './ChoiceFields';
import { FieldFrame, getInputBoxClass } from './FieldFrame';

// On iOS the picker is a wheel, shown in a sheet. Elsewhere it opens its own dialog, so it lies
// transparent over the styled box and receives the tap.
const IS_WHEEL = Platform.OS === 'ios';
const OVERLAY_STYLE: TextStyle = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  opacity: 0,
};

interface SelectFieldProps<Values extends FieldValues, Output> extends ChoiceFieldProps<
  Values,
  Output
> {
  /** Shown while the value matches no option. */
  placeholder?: string;
}

export function SelectField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  placeholder = 'Choose',
  ...props
}: SelectFieldProps<Values, Output>) {
  const { palette } = useTheme();
  const { frameRef, errorMessage, value, onChange, isDisabled } = useChoiceField(props);
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const items = selectedLabel === undefined ? [{ value, label: placeholder }, ...options] : options;

  const picker = (
    <Picker<string>
      accessibilityLabel={label}
      prompt={label}
      enabled={!isDisabled}
      selectedValue={value}
      onValueChange={(selected) => onChange(selected)}
      style={IS_WHEEL ? undefined : OVERLAY_STYLE}
      itemStyle={{ color: palette.foreground, fontFamily: FONTS.regular }}
    >
      {items.map((item) => (
        <Picker.Item key={item.value} value={item.value} label={item.label} />
      ))}
    </Picker>
  );
  const box = (
    <View aria-hidden className={getInputBoxClass(errorMessage)}>
      <Text
        color={selectedLabel === undefined ? 'muted' : 'foreground'}
        numberOfLines={1}
        className="flex-1"
      >
        {selectedLabel ?? placeholder}
      </Text>
      <Icon icon={ChevronDown} color="muted" />
    </View>
  );

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} errorMessage={errorMessage}>
      {IS_WHEEL ? (
        <Pressable
          role="button"
          aria-label={`${label}: ${selectedLabel ?? placeholder}`}
          disabled={isDisabled}
          onPress={sheet.open}
          className="active:opacity-70"
        >
          {box}
        </Pressable>
      ) : (
        <View>
          {box}
          {picker}
        </View>
      )}
      {sheet.isOpen && (
        <Sheet title={label} onClose={sheet.close}>
          {picker}
          <Button label="Done" onPress={sheet.close} />
        </Sheet>
      )}
    </FieldFrame>
  );
}
