import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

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
    </View>
  );
}
