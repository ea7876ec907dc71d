import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Icon } from './Icon';
import { TONES, type Tone } from './tones';

export function IconTile({ icon, tone = 'primary' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${TONES[tone].className}`}>
      <Icon icon={icon} color={TONES[tone].color} />
    </View>
  );
}
