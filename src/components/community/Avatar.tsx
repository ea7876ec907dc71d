import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TONES } from '@/components/ui/tones';

export function Avatar({ name, isViewer }: { name: string; isViewer: boolean }) {
  const { className, color } = isViewer ? TONES.primary : TONES.accent;
  const [initial = ''] = Array.from(name);
  return (
    <View aria-hidden className={`h-10 w-10 items-center justify-center rounded-full ${className}`}>
      <Text variant="bodyStrong" color={color}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
}
