import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';

export interface ListRowProps {
  title: string;
  detail?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown in place of an icon tile. */
  leading?: ReactNode;
  /** Shown in place of the chevron. */
  trailing?: ReactNode;
  /** Shown under the detail. */
  status?: ReactNode;
  isLoading?: boolean;
  onPress?: () => void;
}

const ROW_CLASS = 'min-h-12 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  status,
  isLoading,
  onPress,
}: ListRowProps) {
  const { palette } = useTheme();
  const indicator = isLoading ? (
    <ActivityIndicator color={palette.primary} />
  ) : (
    <Icon icon={ChevronRight} color="muted" />
  );
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View className="flex-1">
        <Text variant="bodyMedium" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {status}
      </View>
      {trailing === undefined && onPress ? indicator : trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-busy={isLoading}
      onPress={() => onPress()}
      className={`${ROW_CLASS} active:opacity-60`}
    >
      {content}
    </Pressable>
  );
}
