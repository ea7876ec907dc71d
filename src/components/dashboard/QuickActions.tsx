import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { AddDocumentFlow } from '@/components/vault/AddDocumentFlow';
import { useWriteDisclosure } from '@/hooks/subscription/useWriteDisclosure';

interface QuickActionProps {
  icon: LucideIcon;
  label: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function QuickAction({ icon, label, accessibilityLabel, onPress }: QuickActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1.5 active:opacity-60"
    >
      <View className="h-14 w-14 items-center justify-center rounded-full bg-primary-soft">
        <Icon icon={icon} color="primary" size={22} />
      </View>
      <Text variant="captionMedium" numberOfLines={1}>
        {label}
      </Text>
    </Pressable>
  );
}

export function QuickActions() {
  const { navigate } = useNavigation();
  const scan = useWriteDisclosure();
  return (
    <View className="flex-row">
      <QuickAction
        icon={Plus}
        label="Income"
        accessibilityLabel="Add income"
        onPress={() => navigate('TransactionForm', { draft: { kind: 'income' } })}
      />
      <QuickAction
        icon={Minus}
        label="Expense"
        accessibilityLabel="Add expense"
        onPress={() => navigate('TransactionForm', { draft: { kind: 'expense' } })}
      />
      <QuickAction
        icon={Camera}
        label="Scan"
        accessibilityLabel="Scan a document"
        onPress={scan.open}
      />
      <QuickAction
        icon={ClipboardCheck}
        label="Inspect"
        accessibilityLabel="Start an inspection"
        onPress={() => navigate('InspectionForm')}
      />
      {scan.isOpen && <AddDocumentFlow startsWithCamera onClose={scan.close} />}
    </View>
  );
}
