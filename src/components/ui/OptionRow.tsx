import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

interface OptionRowProps {
  label: string;
  detail?: string;
  leading?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  detail,
  leading,
  isSelected,
  isDisabled,
  onPress,
}: OptionRowProps) {
  const indicator = (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full ${isSelected ? 'bg-primary' : 'border border-muted'}`}
    >
      {isSelected && <Icon icon={Check} color="on-primary" size={15} />}
    </View>
  );
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className="active:opacity-60"
    >
      <ListRow title={label} detail={detail} leading={leading} trailing={indicator} />
    </Pressable>
  );
}
