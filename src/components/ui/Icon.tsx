import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorToken;
  size?: number;
}

export function Icon({ icon: Glyph, color = 'foreground', size = 20 }: IconProps) {
  const { palette } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} strokeWidth={1.9} />
    </View>
  );
}
