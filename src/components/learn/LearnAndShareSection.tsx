import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { ListCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { MenuSection } from '@/components/ui/Section';
import { useCountry, useProfile } from '@/hooks/account/useProfile';
import { useArticles } from '@/hooks/learn/useArticles';
import { useRefetchOnScreenFocus } from '@/hooks/online/useRefetchOnScreenFocus';
import { BriefCard } from './BriefCard';

export function LearnAndShareSection() {
  const { navigate } = useNavigation();
  const { isModerator } = useProfile();
  const country = useCountry();
  const { latestBrief, refetch } = useArticles();
  useRefetchOnScreenFocus(refetch);

  return (
    <MenuSection title="Learn and share">
      <ListCard>
        <ListRow
          icon={BookOpen}
          tone="accent"
          title="Learn"
          detail={`Guides and briefs for ${country.name}`}
          onPress={() => navigate('Learn')}
        />
        <ListRow
          icon={MessagesSquare}
          tone="accent"
          title="Community"
          detail="Ask other investors"
          onPress={() => navigate('Community')}
        />
        {isModerator && (
          <ListRow
            icon={Flag}
            tone="accent"
            title="Moderation"
            detail="Review reported posts"
            onPress={() => navigate('Moderation')}
          />
        )}
      </ListCard>
      {latestBrief && <BriefCard brief={latestBrief} />}
    </MenuSection>
  );
}
