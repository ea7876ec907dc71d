import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TONES, type Tone } from '@/components/ui/tones';
import { toOptions } from '@/domain/forms/fields';
import { CONDITION_LABELS, type Condition } from '@/domain/inspections/checklist';

export const CONDITION_TONES: Record<Condition, Tone> = {
  good: 'positive',
  fair: 'accent',
  poor: 'negative',
  na: 'primary',
};

interface ConditionPickerProps {
  label: string;
  value: Condition | null;
  onChange: (condition: Condition) => void;
}

export function ConditionPicker({ label, value, onChange }: ConditionPickerProps) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row gap-1.5">
      {toOptions(CONDITION_LABELS).map((option) => {
        const isSelected = option.value === value;
        const { className, color } = TONES[isSelected ? CONDITION_TONES[option.value] : 'neutral'];
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={`${label}: ${option.label}`}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`min-h-11 flex-1 flex-row items-center justify-center gap-0.5 rounded-xl active:opacity-70 ${className}`}
          >
            {isSelected && <Icon icon={Check} color={color} size={13} />}
            <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
