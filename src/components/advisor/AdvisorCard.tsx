import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';
import { SummaryCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { describeUsage } from '@/domain/advisor/questions';
import { useRefetchOnScreenFocus } from '@/hooks/online/useRefetchOnScreenFocus';
import { useHasWriteAccess } from '@/hooks/subscription/useWriteAccess';
import { useFetchAdvisorUsageQuery } from '@/lib/api/advisor';

export function AdvisorCard() {
  const { navigate } = useNavigation();
  const hasWriteAccess = useHasWriteAccess();
  const { data: usage, refetch } = useFetchAdvisorUsageQuery();
  useRefetchOnScreenFocus(refetch);

  return (
    <Pressable role="button" onPress={() => navigate('Advisor')} className="active:opacity-80">
      <SummaryCard className="flex-row items-center gap-3">
        <IconTile icon={Sparkles} tone="summary" />
        <View className="flex-1">
          <Text variant="heading" color="on-summary">
            Ask the advisor
          </Text>
          <Text variant="caption" color="summary-muted">
            {usage && hasWriteAccess ? describeUsage(usage) : 'Property questions, explained'}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="summary-muted" />
      </SummaryCard>
    </Pressable>
  );
}
