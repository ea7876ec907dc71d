import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import type { ColorToken } from '@/constants/theme';
import type { Option } from '@/domain/forms/fields';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

const VARIANTS = {
  selected: { className: 'bg-primary', color: 'on-primary' },
  active: TONES.primary,
  surface: { className: 'bg-surface', color: 'foreground' },
  inset: TONES.neutral,
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ChipProps {
  label: string;
  variant: keyof typeof VARIANTS;
  onPress: () => void;
  role?: 'radio' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

export function Chip({
  label,
  variant,
  onPress,
  role = 'radio',
  icon,
  trailingIcon,
  accessibilityLabel,
  isDisabled,
}: ChipProps) {
  const { className, color } = VARIANTS[variant];
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? variant === 'selected' : undefined}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="min-h-11 max-w-44 shrink justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1 rounded-full px-3.5 max-[359px]:px-2.5 ${className}`}
      >
        {icon && <Icon icon={icon} color={color} size={15} />}
        <Text variant="captionMedium" color={color} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={15} />}
      </View>
    </Pressable>
  );
}

/** One line of chips that scrolls under its container's 16-point margins. */
export function ChipRow({ ref, children }: { ref?: Ref<ScrollView>; children: ReactNode }) {
  return (
    <View className="-mx-4 -my-1">
      <ScrollView
        ref={ref}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

export interface ChoiceProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** One chip per option. Use variant "inset" inside a card or a sheet. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  isDisabled,
  variant = 'surface',
}: ChoiceProps<Value> & { variant?: 'surface' | 'inset' }) {
  return options.map((option) => (
    <Chip
      key={String(option.value)}
      label={option.label}
      variant={option.value === value ? 'selected' : variant}
      isDisabled={isDisabled}
      onPress={() => onChange(option.value)}
    />
  ));
}
