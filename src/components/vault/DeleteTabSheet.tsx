import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { toRecordOptions } from '@/domain/forms/fields';
import { formatCount } from '@/domain/text';
import { UNFILED_LABEL } from '@/domain/vault/documents';
import type { VaultTab } from '@/lib/api/types';

interface DeleteTabSheetProps {
  tab: VaultTab;
  otherTabs: VaultTab[];
  documentCount: number;
  onDelete: (targetTabId: string | null) => void;
  onClose: () => void;
}

export function DeleteTabSheet({
  tab,
  otherTabs,
  documentCount,
  onDelete,
  onClose,
}: DeleteTabSheetProps) {
  const [targetTabId, setTargetTabId] = useState<string | null>(null);
  const options = [{ value: null, label: UNFILED_LABEL }, ...toRecordOptions(otherTabs)];

  return (
    <Sheet title={`Delete ${tab.name}?`} onClose={onClose}>
      <Text color="muted">{`Choose where to move its ${formatCount(documentCount, 'document')}.`}</Text>
      <View role="radiogroup">
        {options.map(({ value, label }) => (
          <OptionRow
            key={String(value)}
            label={label}
            isSelected={value === targetTabId}
            onPress={() => setTargetTabId(value)}
          />
        ))}
      </View>
      <Button
        variant="destructive"
        label="Move and delete tab"
        onPress={() => onDelete(targetTabId)}
      />
    </Sheet>
  );
}
