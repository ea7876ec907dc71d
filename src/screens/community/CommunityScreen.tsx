import { useNavigation } from '@react-navigation/native';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { PostCard } from '@/components/community/PostCard';
import { OnlineScreen } from '@/components/online/OnlineScreen';
import { PagedList } from '@/components/online/PagedList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { AddButton } from '@/components/ui/IconButton';
import { useFetchFeedInfiniteQuery } from '@/lib/api/community';

export function CommunityScreen() {
  const { navigate } = useNavigation();
  const feedQuery = useFetchFeedInfiniteQuery();
  const openPostForm = (): void => navigate('PostForm');

  return (
    <OnlineScreen
      title="Community"
      offlineMessage="Posts need a connection."
      actions={<AddButton label="New post" onPress={openPostForm} />}
    >
      <PagedList
        query={feedQuery}
        subject="the posts"
        renderCard={(post) => <PostCard post={post} onOpen={() => navigate('Post', { post })} />}
        emptyState={
          <EmptyState
            icon={MessagesSquare}
            title="Start the conversation"
            message="Ask a question, or share something that worked for you."
          >
            <Button label="Write first post" onPress={openPostForm} />
          </EmptyState>
        }
      />
    </OnlineScreen>
  );
}
