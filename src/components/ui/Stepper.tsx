import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Stat } from './Stat';

interface StepperProps {
  label: string;
  valueText: string;
  value: number;
  step: number;
  max: number;
  onChange: (value: number) => void;
}

/** A row of a ListCard that adjusts a number from 0 to max. */
export function Stepper({ label, valueText, value, step, max, onChange }: StepperProps) {
  return (
    <View className="flex-row items-center gap-2 py-2.5">
      <View className="flex-1">
        <Stat label={label} value={valueText} />
      </View>
      <IconButton
        icon={Minus}
        variant="neutral"
        label={`Decrease ${label.toLowerCase()}`}
        isDisabled={value <= 0}
        onPress={() => onChange(value - step)}
      />
      <IconButton
        icon={Plus}
        variant="neutral"
        label={`Increase ${label.toLowerCase()}`}
        isDisabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}
