import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MapPin from 'lucide-react-native/icons/map-pin';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { formatPublicationDate, formatReadingTime } from '@/domain/learn/articles';
import type { Article } from '@/lib/api/types';

export function ArticleRow({ article }: { article: Article }) {
  const { navigate } = useNavigation();
  const isBrief = article.kind === 'brief';
  const guideIcon = article.country ? MapPin : BookOpen;
  return (
    <ListRow
      icon={isBrief ? Lightbulb : guideIcon}
      tone={isBrief ? 'accent' : 'primary'}
      title={article.title}
      detail={article.summary}
      status={
        <Text variant="label" color={isBrief ? 'accent-text' : 'primary'} className="pt-1">
          {isBrief ? formatPublicationDate(article) : formatReadingTime(article)}
        </Text>
      }
      onPress={() => navigate('Article', { article })}
    />
  );
}
