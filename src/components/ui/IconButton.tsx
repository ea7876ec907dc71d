import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import { Icon } from './Icon';
import { TONES } from './tones';

const VARIANTS = {
  surface: { className: 'bg-surface', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'on-primary' },
  neutral: TONES.neutral,
  plain: { className: 'bg-transparent', color: 'muted' },
  summary: { className: 'bg-transparent', color: 'summary-muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled,
}: IconButtonProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-60 ${className} ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
    >
      <Icon icon={icon} color={color} size={21} />
    </Pressable>
  );
}

export function AddButton(props: Pick<IconButtonProps, 'label' | 'onPress'>) {
  return <IconButton icon={Plus} variant="primary" {...props} />;
}
