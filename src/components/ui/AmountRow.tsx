import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

interface AmountRowProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  /** Shown beside the title, or under it when it would leave the title too little room. */
  amount: ReactNode;
  /** Labels shown beside the detail. */
  children?: ReactNode;
  onPress: () => void;
}

/** The row of a transaction, a bill or a booking. */
export function AmountRow({
  icon,
  tone,
  title,
  detail,
  amount,
  children,
  onPress,
}: AmountRowProps) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-3 py-3 active:opacity-60"
    >
      <IconTile icon={icon} tone={tone} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyMedium" numberOfLines={2} className="min-w-[40%] flex-1">
            {title}
          </Text>
          {amount}
        </View>
        <View className="flex-row items-center gap-2">
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {detail}
          </Text>
          {children}
        </View>
      </View>
    </Pressable>
  );
}
