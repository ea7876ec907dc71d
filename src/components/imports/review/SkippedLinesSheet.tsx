import { View } from 'react-native';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { groupBy } from '@/domain/arrays';
import { isUnreadable, SKIP_REASON_LABELS } from '@/domain/imports/labels';
import { groupDigits } from '@/domain/text';
import type { SkippedLine } from '@/lib/api/types';

const MAX_LINES_PER_REASON = 20;

interface SkippedLinesSheetProps {
  lines: readonly SkippedLine[];
  onClose: () => void;
}

export function SkippedLinesSheet({ lines, onClose }: SkippedLinesSheetProps) {
  return (
    <Sheet title="Skipped lines" onClose={onClose}>
      {lines.some(isUnreadable) && (
        <Text color="muted">
          You can correct a line and import the file again. Rows already imported are recognised.
        </Text>
      )}
      {[...groupBy(lines, ({ reason }) => reason)].map(([reason, group]) => (
        <View key={reason} className="gap-1.5 rounded-xl bg-inset p-3">
          <Text variant="bodyMedium" role="heading">
            {SKIP_REASON_LABELS[reason]}
          </Text>
          {group.slice(0, MAX_LINES_PER_REASON).map(({ line, text }) => (
            <Text key={line} variant="caption" color="muted" numberOfLines={2}>
              Line {line}: {text}
            </Text>
          ))}
          {group.length > MAX_LINES_PER_REASON && (
            <Text variant="captionMedium" color="muted">
              And {groupDigits(group.length - MAX_LINES_PER_REASON)} more
            </Text>
          )}
        </View>
      ))}
    </Sheet>
  );
}
