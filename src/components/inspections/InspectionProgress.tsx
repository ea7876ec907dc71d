import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { calculateProgress, type ItemDraft } from '@/domain/inspections/checklist';

export function InspectionProgress({
  caption,
  items,
}: {
  caption: string;
  items: readonly ItemDraft[];
}) {
  const { label, pct } = calculateProgress(items);
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
          {caption}
        </Text>
        <Text variant="caption" color="muted">
          {label}
        </Text>
      </View>
      <ProgressBar label="Items checked" pct={pct} />
    </View>
  );
}
