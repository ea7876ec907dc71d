import { Pressable, View } from 'react-native';
import type { Option } from '@/domain/forms/fields';
import type { ChoiceProps } from './Chip';
import { Text } from './Text';

interface SegmentedControlProps<Value> extends ChoiceProps<Value> {
  label: string;
  options: readonly (Option<Value> & { badgeCount?: number })[];
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  // Four labels fit a narrow phone only if each segment is as wide as its text needs.
  const widthClass = options.length > 3 ? 'flex-auto' : 'flex-1';
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-border px-[3px]">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 min-w-11 py-[3px] active:opacity-70 ${widthClass}`}
          >
            <View
              className={`grow flex-row items-center justify-center gap-1 rounded-[10px] px-0.5 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
            >
              <Text
                variant={isSelected ? 'captionStrong' : 'captionMedium'}
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                className="shrink max-[359px]:text-[12px]"
              >
                {option.label}
              </Text>
              {Boolean(option.badgeCount) && (
                <View className="rounded-full bg-accent-soft px-1.5 py-0.5">
                  <Text variant="small" color="accent-text" maxFontSizeMultiplier={1.2}>
                    {option.badgeCount}
                  </Text>
                </View>
              )}
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
