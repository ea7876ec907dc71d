import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface CheckboxProps {
  label: string;
  isLabelVisible?: boolean;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The box sits at the start of its 44-point target, in line with the content above and below. */
export function Checkbox({
  label,
  isLabelVisible,
  isChecked,
  isDisabled,
  onChange,
}: CheckboxProps) {
  const uncheckedClass = isDisabled ? 'bg-inset' : 'border-[1.5px] border-muted';
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      hitSlop={{ left: 16 }}
      onPress={() => onChange(!isChecked)}
      className="min-h-11 min-w-11 flex-row items-center gap-3 self-stretch active:opacity-60"
    >
      <View
        className={`h-6 w-6 items-center justify-center rounded-lg ${isChecked ? 'bg-primary' : uncheckedClass}`}
      >
        {isChecked && <Icon icon={Check} color="on-primary" size={16} />}
      </View>
      {isLabelVisible && (
        <Text variant="bodyMedium" className="shrink">
          {label}
        </Text>
      )}
    </Pressable>
  );
}
