import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'on-primary' },
  secondary: TONES.primary,
  neutral: TONES.neutral,
  destructive: TONES.negative,
  text: { className: 'bg-transparent', color: 'primary' },
  destructiveText: { className: 'bg-transparent', color: 'negative' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  className = '',
}: ButtonProps) {
  const { palette } = useTheme();
  const { color, className: variantClass } = VARIANTS[variant];
  const sizeClass = isCompact ? 'min-h-11 px-3' : 'min-h-[52px] px-4';
  const opacityClass = isDisabled ? 'opacity-50' : 'opacity-100';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-[14px] py-2 active:opacity-70 ${sizeClass} ${variantClass} ${opacityClass} ${className}`}
    >
      {isLoading ? (
        <ActivityIndicator color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
