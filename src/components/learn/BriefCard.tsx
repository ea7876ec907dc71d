import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PropertyArtwork } from '@/components/artwork/PropertyArtwork';
import { describeLatestBrief } from '@/domain/learn/articles';
import { useServices } from '@/hooks/useServices';
import type { Article } from '@/lib/api/types';

export function BriefCard({ brief, hasArtwork }: { brief: Article; hasArtwork?: boolean }) {
  const { navigate } = useNavigation();
  const { clock } = useServices();
  return (
    <Card onPress={() => navigate('Article', { article: brief })}>
      {hasArtwork && <PropertyArtwork type="house" className="aspect-[5/2] w-full rounded-xl" />}
      <View className="items-start gap-1.5">
        <Badge tone="accent" label={describeLatestBrief(brief, clock.getNowMs())} />
        <Text variant="heading">{brief.title}</Text>
        <Text variant="caption" color="muted">
          {brief.summary}
        </Text>
      </View>
    </Card>
  );
}
