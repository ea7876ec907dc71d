import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: { label: string; onPress: () => void };
}

export function Notice({ message, tone = 'neutral', icon = Info, action }: NoticeProps) {
  const { className, color } = TONES[tone];
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      className={`flex-row items-center gap-2.5 rounded-xl px-3 ${className}`}
    >
      <Icon icon={icon} color={color} size={18} />
      <Text variant="caption" color={color} className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-end justify-center active:opacity-60"
        >
          <Text variant="captionStrong" color={color}>
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
