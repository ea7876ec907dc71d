import type { LucideIcon } from 'lucide-react-native';
import { Pressable } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { getInputBoxClass } from './FieldFrame';

interface FieldButtonProps {
  label: string;
  icon: LucideIcon;
  errorMessage?: string;
  onPress: () => void;
}

/** An action in the shape of an input, for a field that has no value yet. */
export function FieldButton({ label, icon, errorMessage, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${getInputBoxClass(errorMessage)} active:opacity-70`}
    >
      <Text variant="bodyMedium" color="primary" numberOfLines={1} className="flex-1">
        {label}
      </Text>
      <Icon icon={icon} color="primary" size={18} />
    </Pressable>
  );
}
